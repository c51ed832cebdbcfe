import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  error?: string;
  /** Marks the box, but leaves showing `error` to the parent. */
  isErrorHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outlined box and error message that every field shares. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  isOptional,
  error,
  isErrorHidden = false,
  style,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <View style={styles.box}>
        {children}
        <View
          style={[
            styles.outline,
            isFocused && styles.focused,
            hasError && styles.invalid,
          ]}
        />
      </View>
      {hasError && !isErrorHidden && <FieldMessage message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: { borderRadius: radius.field, backgroundColor: colors.surface },
  // Drawn over the box, so that a thicker border does not move the content.
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.dangerText },
}));
