import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import { AppMark } from './AppMark';
import { AppText } from './AppText';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('shared.appName')}
      style={styles.wordmark}>
      <AppMark size={34} />
      <AppText variant="title" allowFontScaling={false}>
        {t('shared.wordmark')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
});
