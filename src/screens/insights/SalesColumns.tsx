import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AxisText } from '../../components/AxisText';
import { calculateFraction } from '../../domain/figures/ratios';
import type {
  SalesPattern,
  SalesPoint,
} from '../../domain/insights/salesPatterns';
import type { LocalDate } from '../../domain/localDate';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 3;

interface SalesColumnsProps extends Pick<SalesPattern, 'peak' | 'series'> {
  formatLabel?(date: LocalDate): string;
}

/** Decorative: the sentence above it states the peak. */
export function SalesColumns({
  peak,
  series,
  formatLabel,
}: SalesColumnsProps): ReactNode {
  const styles = useStyles();

  function renderColumn({ date, inMinor }: SalesPoint): ReactNode {
    const isPeak = date === peak.date;
    const fraction = calculateFraction(inMinor, peak.inMinor);
    const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
    return (
      <View key={date} style={styles.column}>
        <View style={[styles.bar, isPeak && styles.peakBar, { height }]} />
        {formatLabel && (
          <AxisText isSelected={isPeak}>{formatLabel(date)}</AxisText>
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.columns}>
      {series.map(renderColumn)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    alignSelf: 'stretch',
    borderRadius: spacing.xs,
    backgroundColor: colors.infoBackground,
  },
  peakBar: { backgroundColor: colors.accentFill },
}));
