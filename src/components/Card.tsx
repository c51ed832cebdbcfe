import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
}));
