import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { StateMessage } from '../../components/StateMessage';
import {
  isAnyReminderOn,
  type ReminderSwitches,
  type SummaryTime,
} from '../../domain/reminders/reminderSettings';
import { useUpdateReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { useSnackbar } from '../../hooks/useSnackbar';
import { spacing } from '../../styles/metrics';
import { ReminderSwitchRows } from './ReminderSwitchRows';

interface OfferSheetProps {
  summaryTime: SummaryTime;
  onDecline(): void;
}

export function OfferSheet({
  summaryTime,
  onDecline,
}: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const update = useUpdateReminderSettings();
  const [switches, setSwitches] = useState<ReminderSwitches>({
    weeklySummary: true,
    missedLogNudge: true,
  });

  async function acceptOffer(): Promise<void> {
    try {
      const { isPermissionDenied } = await update.mutateAsync(switches);
      showSnackbar(
        t(isPermissionDenied ? 'reminders.denied' : 'reminders.offer.accepted'),
      );
    } catch {
      // The mutation reports the error, and `update.isError` shows it.
    }
  }

  function declineOffer(): void {
    update.mutate({});
    onDecline();
  }

  return (
    <BottomSheet
      title={t('reminders.offer.title')}
      isHeaderHidden
      onClose={declineOffer}>
      <StateMessage
        icon="bell"
        title={t('reminders.offer.title')}
        message={t('reminders.offer.message')}
      />
      <ReminderSwitchRows
        switches={switches}
        summaryTime={summaryTime}
        onChange={changes => setSwitches({ ...switches, ...changes })}
      />
      {update.isError && (
        <Banner tone="danger" message={t('shared.saveFailed')} />
      )}
      <View style={styles.actions}>
        <Button
          label={t('reminders.offer.accept')}
          isBusy={update.isPending}
          isDisabled={!isAnyReminderOn(switches)}
          onPress={acceptOffer}
        />
        <Button
          label={t('reminders.offer.decline')}
          variant="text"
          onPress={declineOffer}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
