import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';

interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
}

export function FieldLabel({
  label,
  isOptional = false,
}: FieldLabelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="label" weight="semiBold">
      {label}
      {isOptional && (
        <AppText
          variant="label"
          weight="regular"
          color="textSecondary">{` ${t('shared.optional')}`}</AppText>
      )}
    </AppText>
  );
}
