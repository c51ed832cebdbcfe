import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { minHeight, radius, spacing } from '../../styles/metrics';
import { usePlanSummary } from './usePlanSummary';

/** The plan's text opens Subscription; Go Pro, beside it, opens the Paywall. */
export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlanSummary();
  const isFree = plan?.isPro === false;
  const chevron = <Icon name="chevron-right" size={13} />;

  return (
    <View style={styles.card}>
      <GradientFill variant="header" />
      <AppPressable
        accessibilityHint={t('billing.plan.openHint')}
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('Subscription')}
        style={[styles.row, styles.link]}>
        <View style={styles.text}>
          <View style={styles.row}>
            <AppText variant="bodyStrong">
              {plan?.name ?? t('billing.plan.unknown')}
            </AppText>
            {isFree && chevron}
          </View>
          {plan?.detail !== undefined && (
            <AppText variant="label">{plan.detail}</AppText>
          )}
        </View>
        {!isFree && chevron}
      </AppPressable>
      {isFree && (
        <Button
          size="small"
          label={t('billing.goPro')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flex: 1, minHeight: minHeight.touchTarget },
  text: { flex: 1 },
});
