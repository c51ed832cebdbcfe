import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { minHeight, radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';
import { AppPressable, type PressHandler } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_LABEL_WIDTH = 220;

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Set it, to true or false, on a chip that is one of several options. */
  isSelected?: boolean;
  /** `raised` suits the screen background, `muted` a surface. */
  tone?: 'raised' | 'muted' | 'onGradient';
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  /** Shown in full after the label, which is truncated if necessary. */
  children?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isSelected,
  tone = 'raised',
  leadingIcon,
  trailingIcon,
  accessibilityLabel = label,
  children,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.chip,
        styles[tone],
        isSelected && styles.selected,
        { maxWidth: width - 2 * spacing.gutter },
      ]}>
      {leadingIcon && <Icon name={leadingIcon} size={12} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={[styles.label, { maxWidth: MAX_LABEL_WIDTH * fontScale }]}>
        {label}
      </AppText>
      {children && <View>{children}</View>}
      {trailingIcon && <Icon name={trailingIcon} size={12} color={color} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: minHeight.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  raised: { backgroundColor: colors.surface, boxShadow: cardShadow },
  muted: { backgroundColor: colors.surfaceMuted },
  onGradient: { backgroundColor: colors.surfaceOnGradient },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
