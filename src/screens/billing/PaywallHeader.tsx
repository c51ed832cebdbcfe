import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { FREE_MONTHLY_RECEIPT_LIMIT } from '../../domain/receipt/quota';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';
import type { PaywallReason } from '../../navigation/routes';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  radius,
  spacing,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

interface PaywallHeaderProps {
  reason: PaywallReason;
  onClose(): void;
}

export function PaywallHeader({
  reason,
  onClose,
}: PaywallHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { today } = useCalendar();
  const { formatDate } = useLocale();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientFill variant="header" />
      <View style={styles.bar}>
        <View style={styles.badge}>
          <Icon name="bolt" size={12} color="inverseAccent" />
          <AppText
            variant="label"
            weight="semiBold"
            color="inverseAccent"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('billing.proName')}
          </AppText>
        </View>
        <IconButton
          icon="xmark"
          label={t('shared.close')}
          backgroundColor="surfaceOnGradient"
          onPress={onClose}
        />
      </View>
      <AppText
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t(`billing.paywall.${reason}.title`)}
      </AppText>
      <AppText>
        {t(`billing.paywall.${reason}.message`, {
          limit: FREE_MONTHLY_RECEIPT_LIMIT,
          month: formatDate(today, 'longMonth'),
        })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minHeight.chip,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}));
