import {
  FORM_ERROR,
  type SubmissionErrors,
  type ValidationErrors,
} from 'final-form';
import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  type FieldValidator,
  MAX_FEEDBACK_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../domain/account/fieldRules';
import { AccountsApiError } from '../../../services/accounts/AccountsApiError';
import { useServices } from '../../../services/ServicesContext';
import { describeFailure } from './describeFailure';

const FIELD_LIMITS = {
  minPasswordLength: MIN_PASSWORD_LENGTH,
  maxPasswordLength: MAX_PASSWORD_LENGTH,
  maxFeedbackLength: MAX_FEEDBACK_LENGTH,
};

interface RequestFormProps<Name extends string> {
  initialValues: Record<Name, string>;
  validators: Record<Name, FieldValidator>;
  onSubmit(values: Record<Name, string>): Promise<void>;
  children: ReactNode;
}

/**
 * A form that sends one request to the accounts server. A refusal appears at
 * the field named `email` or `password`; `SubmitButton` shows other failures.
 */
export function RequestForm<Name extends string>({
  initialValues,
  validators,
  onSubmit,
  children,
}: RequestFormProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  function validateValues(values: Record<Name, string>): ValidationErrors {
    const messages: Record<string, string> = {};
    for (const name in validators) {
      const error = validators[name](values[name]);
      if (error) {
        messages[name] = t(`account.fieldErrors.${error}`, FIELD_LIMITS);
      }
    }
    return messages;
  }

  async function submitValues(
    values: Record<Name, string>,
  ): Promise<SubmissionErrors> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
      return undefined;
    } catch (error) {
      if (error instanceof AccountsApiError) {
        return describeFailure(error, t);
      }
      crashReporter.reportError(error);
      return { [FORM_ERROR]: t('account.request.failed') };
    }
  }

  return (
    <Form<Record<Name, string>>
      initialValues={initialValues}
      subscription={{}}
      validate={validateValues}
      onSubmit={submitValues}
      render={() => children}
    />
  );
}
