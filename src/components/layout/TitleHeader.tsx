import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, minHeight, spacing } from '../../styles/metrics';
import { AppText } from '../AppText';

interface TitleHeaderProps {
  title: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab or a slide-up screen: a large title and its controls. */
export function TitleHeader({ title, children }: TitleHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.titleHeader,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  title: { flexGrow: 1 },
});
