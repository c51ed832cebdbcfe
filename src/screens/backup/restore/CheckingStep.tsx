import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { StateMessage } from '../../../components/StateMessage';
import { useTheme } from '../../../styles/ThemeContext';
import { RestoreLayout } from './RestoreLayout';

export function CheckingStep(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('backup.checking.title');
  return (
    <RestoreLayout isCentered announcement={title}>
      <StateMessage
        icon="file-shield"
        title={title}
        message={t('backup.checking.message')}
      />
      <ActivityIndicator
        aria-label={t('shared.loading')}
        size="large"
        color={colors.primary}
      />
    </RestoreLayout>
  );
}
