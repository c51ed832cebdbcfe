import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Groups placeholders into one element, which screen readers call "Loading". */
export function LoadingView(viewProps: ViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('shared.loading')}
      {...viewProps}
    />
  );
}
