import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/AppMark';
import { createThemedStyles } from '../../styles/ThemeContext';

/** Continues the native launch screen until there is something to show. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('shared.loading')}
      style={styles.screen}>
      <AppMark size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
