import type { ReactNode } from 'react';
import { useFormState } from 'react-final-form';
import { Banner } from '../Banner';

/** Shows the `FORM_ERROR` that the surrounding form's submission returned. */
export function SubmitErrorBanner(): ReactNode {
  const { submitError } = useFormState({ subscription: { submitError: true } });
  return (
    typeof submitError === 'string' && (
      <Banner tone="danger" message={submitError} />
    )
  );
}
