import { useNavigation } from '@react-navigation/native';
import { useForm, useFormState } from 'react-final-form';
import { useOverlayRegistry } from '../overlay/OverlayHost';
import { useDiscardGuard } from './useDiscardGuard';

interface FormExit {
  isSubmitting: boolean;
  /** Submits the form and, if that succeeds, calls `navigateAway`. */
  submitAndExit(navigateAway: () => void): Promise<void>;
  /** Calls `navigateAway` without asking about unsaved changes. */
  discardAndExit(navigateAway: () => void): void;
}

/** Closes the screen of the surrounding `Form`, and guards unsaved changes. */
export function useFormExit(hasOtherChanges = false): FormExit {
  const form = useForm();
  const navigation = useNavigation();
  const { closeOverlays } = useOverlayRegistry();
  const { dirty = false, submitting = false } = useFormState({
    subscription: { dirty: true, submitting: true },
  });
  const { allowRemoval } = useDiscardGuard(dirty || hasOtherChanges);

  function discardAndExit(navigateAway: () => void): void {
    // Back during a slow write closes the screen or opens the discard dialog.
    if (navigation.isFocused()) {
      closeOverlays();
      allowRemoval();
      navigateAway();
    }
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
