import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AxisText } from '../../../components/AxisText';
import { abbreviateAmount } from '../../../domain/figures/chartAxis';
import { useLocale } from '../../../hooks/locale/useLocale';
import { textVariants } from '../../../styles/typography';
import { AXIS_WIDTH, PLOT_HEIGHT } from './chartMetrics';

const LABEL_HEIGHT = textVariants.caption.lineHeight;

interface AmountAxisProps {
  maximumMinor: bigint;
}

export function AmountAxis({ maximumMinor }: AmountAxisProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const ticks = [maximumMinor, maximumMinor / 2n, 0n].map(abbreviateAmount);
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(({ value, magnitude }, index) => (
        <AxisText key={index}>
          {t(`home.chart.magnitudes.${magnitude}`, {
            value: formatCount(value),
          })}
        </AxisText>
      ))}
    </View>
  );
}

// Half a label above and below the plot centres each one on its grid line.
const styles = StyleSheet.create({
  axis: {
    width: AXIS_WIDTH,
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    justifyContent: 'space-between',
  },
});
