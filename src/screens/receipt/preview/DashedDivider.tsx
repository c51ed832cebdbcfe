import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../styles/ThemeContext';

/** iOS dashes only a border on all four sides, so the other three are clipped. */
export function DashedDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.border} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clip: { height: 1, overflow: 'hidden', opacity: 0.5 },
  border: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
}));
