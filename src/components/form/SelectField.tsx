import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { minHeight, spacing } from '../../styles/metrics';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  onPress(): void;
  /** Shown before the value. */
  prefix?: ReactNode;
  hasChevron?: boolean;
}

/** A field whose value is chosen in a picker that `onPress` opens. */
export function SelectField({
  valueText,
  onPress,
  prefix,
  hasChevron = true,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <FieldFrame {...fieldProps}>
      <AppPressable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.control}>
        {prefix}
        <AppText style={styles.value}>{valueText}</AppText>
        {hasChevron && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </View>
        )}
      </AppPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: minHeight.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // With `flexGrow`, Yoga would widen a content-sized field to a whole line.
  value: { flexShrink: 1 },
  chevron: { marginLeft: 'auto' },
});
