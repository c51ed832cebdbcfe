import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  radius,
  spacing,
} from '../styles/metrics';
import { useTheme } from '../styles/ThemeContext';
import type { ColorName } from '../styles/themes';
import { AppPressable, type PressHandler } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSoft' | 'text';

interface ButtonColors {
  fill: ColorName;
  content: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', content: 'textPrimary', border: 'border' },
  danger: { fill: 'dangerFill', content: 'onDangerFill' },
  dangerSoft: { fill: 'dangerBackground', content: 'dangerText' },
  text: { fill: 'transparent', content: 'textPrimary' },
};

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content, border = 'transparent' } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      hitSlop={isSmall ? spacing.xs : 0}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'text' && styles.text,
        isSmall && styles.small,
        isDisabled && styles.disabled,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isSmall ? 14 : 16} color={content} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'body'}
        weight="semiBold"
        color={content}
        align="center"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: minHeight.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { minHeight: minHeight.touchTarget },
  small: {
    minHeight: minHeight.chip,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
