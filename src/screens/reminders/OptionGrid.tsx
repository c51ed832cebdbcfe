import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { FieldLabel } from '../../components/form/FieldLabel';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  radius,
  spacing,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

const CELL_PADDING = 3;

interface OptionGridProps<Value> {
  label: string;
  columnCount: number;
  options: readonly {
    value: Value;
    label: string;
    accessibilityLabel?: string;
  }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

/** A radio group of short options in columns of equal width. */
export function OptionGrid<Value extends number>({
  label,
  columnCount,
  options,
  selectedValue,
  onSelect,
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  // Rounded down, so that a rounding error cannot wrap the last column.
  const widthPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === selectedValue;
          return (
            <AppPressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.accessibilityLabel ?? option.label}
              onPress={() => onSelect(option.value)}
              style={[styles.cell, { width: `${widthPercent}%` }]}>
              <View style={[styles.option, isSelected && styles.selected]}>
                <AppText
                  variant="label"
                  align="center"
                  color={isSelected ? 'onPrimary' : 'textPrimary'}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                  {option.label}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  option: {
    justifyContent: 'center',
    minHeight: minHeight.touchTarget,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
