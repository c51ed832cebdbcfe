import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import type { TFunction } from 'i18next';

/**
 * Converts the outcome of a save for Final Form. `saving` resolves to false if
 * the owner declined a confirmation, which fails the submission silently.
 */
export async function toSubmissionErrors(
  saving: Promise<boolean>,
  t: TFunction,
): Promise<SubmissionErrors> {
  try {
    return (await saving) ? undefined : { isDeclined: true };
  } catch {
    return { [FORM_ERROR]: t('shared.saveFailed') };
  }
}
