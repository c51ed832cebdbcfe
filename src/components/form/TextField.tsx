import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { minHeight, spacing } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/ThemeContext';
import { textVariants } from '../../styles/typography';
import { Icon, type IconName } from '../Icon';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  /** For a multiline field that expects a long text. */
  minHeight?: number;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  error,
  isErrorHidden,
  style,
  icon,
  accessory,
  minHeight: minInputHeight = minHeight.field,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      isFocused={isFocused}
      error={error}
      isErrorHidden={isErrorHidden}
      style={style}>
      <View style={styles.row}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={15} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { minHeight: minInputHeight },
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // No lineHeight: on iOS it moves a single line of input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.textPrimary,
  },
  inputAfterIcon: { paddingLeft: 40 },
  multilineInput: {
    maxHeight: 200,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    verticalAlign: 'top',
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  accessory: { paddingRight: spacing.xs },
}));
