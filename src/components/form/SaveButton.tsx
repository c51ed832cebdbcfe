import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { useFormExit } from './useFormExit';

interface SaveButtonProps {
  /** True if the screen has unsaved changes outside the form's values. */
  hasOtherChanges?: boolean;
}

/** Submits the surrounding form, then goes back. Guards unsaved changes. */
export function SaveButton({ hasOtherChanges }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSubmitting, submitAndExit } = useFormExit(hasOtherChanges);
  return (
    <Button
      label={t('shared.save')}
      isBusy={isSubmitting}
      onPress={() => submitAndExit(navigation.goBack)}
    />
  );
}
