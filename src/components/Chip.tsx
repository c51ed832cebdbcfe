import type { ReactNode } from 'react';
import { minHeight, radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';
import { AppPressable, type PressHandler } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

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
  /** Shown after the label. */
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
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, styles[tone], isSelected && styles.selected]}>
      {leadingIcon && <Icon name={leadingIcon} size={12} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {children}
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
    borderRadius: radius.chip,
  },
  raised: { backgroundColor: colors.surface, boxShadow: cardShadow },
  muted: { backgroundColor: colors.surfaceMuted },
  onGradient: { backgroundColor: colors.surfaceOnGradient },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, maxWidth: 220 },
}));
