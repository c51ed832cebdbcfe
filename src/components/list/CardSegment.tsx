import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a list can recycle the rows separately. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.shadowClip, isLast && styles.lastShadowClip]}>
      <View
        style={[
          styles.segment,
          isFirst && styles.first,
          isLast && styles.last,
        ]}>
        {children}
        {!isFirst && (
          <View style={styles.divider}>
            <Divider />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  // Keeps the shadow off the rows above and below.
  shadowClip: { paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  lastShadowClip: { paddingBottom: spacing.sm },
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
  },
}));
