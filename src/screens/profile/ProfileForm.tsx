import type { ValidationErrors } from 'final-form';
import type { ReactNode } from 'react';
import { Form, type FormRenderProps } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { toSubmissionErrors } from '../../components/form/submissionErrors';
import {
  type BusinessProfile,
  MAX_ADDRESS_LENGTH,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_CONTACT_LINE_LENGTH,
} from '../../domain/businessProfile';
import {
  cleanProfileForm,
  type ProfileFormValues,
  validateProfileForm,
} from '../../domain/profileForm';
import { useLocale } from '../../hooks/locale/useLocale';
import { useSaveProfile } from '../../hooks/profile/useBusinessProfile';
import type { LogoSelector } from '../../hooks/profile/useLogoSelection';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useCurrencyChangeConfirmation } from './useCurrencyChangeConfirmation';

interface ProfileFormProps {
  /** Null during Setup. */
  storedProfile: BusinessProfile | null;
  logoSelector: LogoSelector;
  children(form: FormRenderProps<ProfileFormValues>): ReactNode;
}

/** Validates and saves the profile. A logo that fails never stops the save. */
export function ProfileForm({
  storedProfile,
  logoSelector,
  children,
}: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { regionCurrencyCode } = useLocale();
  const showSnackbar = useSnackbar();
  const confirmCurrencyChange = useCurrencyChangeConfirmation();
  const save = useSaveProfile();
  const initialValues: ProfileFormValues = {
    name: storedProfile?.name ?? '',
    currency: storedProfile?.currency ?? regionCurrencyCode,
    contactLine: storedProfile?.contactLine ?? '',
    addressText: storedProfile?.addressText ?? '',
  };

  function validateValues(values: ProfileFormValues): ValidationErrors {
    const { name, contactLine, addressText } = validateProfileForm(values);
    const describeLimit = (maxLength: number): string =>
      t('shared.tooLong', { maxLength });
    const nameMessages = {
      required: t('profile.nameRequired'),
      tooLong: describeLimit(MAX_BUSINESS_NAME_LENGTH),
    };
    return {
      name: name && nameMessages[name],
      contactLine: contactLine && describeLimit(MAX_CONTACT_LINE_LENGTH),
      addressText: addressText && describeLimit(MAX_ADDRESS_LENGTH),
    };
  }

  async function saveValues(values: ProfileFormValues): Promise<boolean> {
    if (!(await confirmCurrencyChange(values.currency))) {
      return false;
    }
    const { logoId, newLogo, status } = await logoSelector.waitForSelection();
    await save.mutateAsync({
      profile: { ...cleanProfileForm(values), logoId },
      newLogo,
    });
    if (status === 'failed') {
      showSnackbar(t('profile.logo.skipped'));
    } else if (storedProfile) {
      showSnackbar(t('profile.saved'));
    }
    return true;
  }

  return (
    <Form<ProfileFormValues>
      initialValues={initialValues}
      validate={validateValues}
      onSubmit={values => toSubmissionErrors(saveValues(values), t)}>
      {children}
    </Form>
  );
}
