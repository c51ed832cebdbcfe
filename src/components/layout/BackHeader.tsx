import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, minHeight, spacing } from '../../styles/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface BackHeaderProps {
  title?: string;
  /** A control at the end of the header. */
  children?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function BackHeader({ title, children }: BackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="arrow-left"
          label={t('shared.back')}
          onPress={navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.row,
    paddingHorizontal: spacing.gutter,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: minHeight.touchTarget },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, fontSize: 17 },
});
