import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';
import { IconBadge } from './IconBadge';

interface CheckIndicatorProps {
  isChecked: boolean;
  size?: number;
}

/** Draws a round check. The surrounding control has the role and the state. */
export function CheckIndicator({
  isChecked,
  size = 24,
}: CheckIndicatorProps): ReactNode {
  const styles = useStyles();
  return isChecked ? (
    <IconBadge
      icon="check"
      size={size}
      color="onPrimary"
      backgroundColor="primary"
    />
  ) : (
    <View style={[styles.ring, { width: size, height: size }]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.controlOutline,
  },
}));
