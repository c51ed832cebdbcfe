import { useForm, useFormState } from 'react-final-form';
import { useDiscardGuard } from './useDiscardGuard';

interface FormExit {
  isSubmitting: boolean;
  /** Submits the form and, if that succeeds, calls `navigateAway`. */
  submitAndExit(navigateAway: () => void): Promise<void>;
  /** Calls `navigateAway` without asking about unsaved changes. */
  discardAndExit(navigateAway: () => void): void;
}

/** The ways out of the surrounding `Form`. Any other asks if it is changed. */
export function useFormExit(hasOtherChanges = false): FormExit {
  const form = useForm();
  const { dirty = false, submitting = false } = useFormState({
    subscription: { dirty: true, submitting: true },
  });
  const { allowRemoval } = useDiscardGuard(dirty || hasOtherChanges);

  function discardAndExit(navigateAway: () => void): void {
    allowRemoval();
    navigateAway();
  }

  async function submitAndExit(navigateAway: () => void): Promise<void> {
    // The screen still takes presses during its closing animation.
    if (form.getState().submitting || form.getState().submitSucceeded) {
      return;
    }
    await form.submit();
    if (form.getState().submitSucceeded) {
      discardAndExit(navigateAway);
    }
  }

  return { isSubmitting: submitting, submitAndExit, discardAndExit };
}
