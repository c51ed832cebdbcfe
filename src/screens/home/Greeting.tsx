import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getDayPart } from '../../domain/figures/dayPart';
import { toLocalNoon } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useClockValue } from '../../hooks/locale/useClockValue';
import { useLocale } from '../../hooks/locale/useLocale';
import { useBusinessProfile } from '../../hooks/profile/useBusinessProfile';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

/** The greeting, the business name and today's date tile. */
export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useBusinessProfile();
  const { today } = useCalendar();
  const { formatDate } = useLocale();
  const dayPart = useClockValue(getDayPart);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t(`home.greetings.${dayPart}`)}
        </AppText>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.name}>
          {name}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={formatDate(today, 'longWeekdayMonthDay')}
        style={styles.dateTile}>
        <AppText
          variant="caption"
          weight="medium"
          color="inverseAccent"
          allowFontScaling={false}>
          {formatDate(today, 'month')}
        </AppText>
        <AppText
          variant="heading"
          color="inverseAccent"
          allowFontScaling={false}
          style={styles.day}>
          {toLocalNoon(today).getDate()}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  name: { fontSize: 22, lineHeight: 28 },
  dateTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.onFill,
  },
  day: { lineHeight: 23 },
}));
