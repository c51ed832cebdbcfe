import {
  type BusinessProfile,
  MAX_ADDRESS_LENGTH,
  MAX_BUSINESS_NAME_LENGTH,
  MAX_CONTACT_LINE_LENGTH,
} from './businessProfile';
import {
  cleanSingleLineText,
  type TextError,
  validateOptionalText,
  validateRequiredText,
} from './userText';

export interface ProfileFormValues {
  name: string;
  currency: string;
  contactLine: string;
  addressText: string;
}

type ProfileFormErrors = Partial<Record<keyof ProfileFormValues, TextError>>;

export function cleanProfileForm(
  values: ProfileFormValues,
): Omit<BusinessProfile, 'logoId'> {
  return {
    name: cleanSingleLineText(values.name),
    currency: values.currency,
    contactLine: cleanSingleLineText(values.contactLine) || null,
    addressText: cleanSingleLineText(values.addressText) || null,
  };
}

export function validateProfileForm(
  values: ProfileFormValues,
): ProfileFormErrors {
  const { name, contactLine, addressText } = cleanProfileForm(values);
  return {
    name: validateRequiredText(name, MAX_BUSINESS_NAME_LENGTH),
    contactLine: validateOptionalText(
      contactLine ?? '',
      MAX_CONTACT_LINE_LENGTH,
    ),
    addressText: validateOptionalText(addressText ?? '', MAX_ADDRESS_LENGTH),
  };
}
