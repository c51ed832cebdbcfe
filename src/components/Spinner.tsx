import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({
  size = 'small',
  color = 'textSecondary',
}: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('shared.loading')}
      size={size}
      color={colors[color]}
    />
  );
}
