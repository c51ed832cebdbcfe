import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import {
  ALL_REMINDERS_OFF,
  isAnyReminderOn,
  type ReminderChanges,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { useUpdateReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { PermissionStatus } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';
import { ReminderSwitchRows } from './ReminderSwitchRows';
import { SummaryTimeSheet } from './SummaryTimeSheet';

interface ReminderControlsProps {
  settings: ReminderSettings;
  permission: PermissionStatus;
}

export function ReminderControls({
  settings,
  permission,
}: ReminderControlsProps): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showSnackbar = useSnackbar();
  const update = useUpdateReminderSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const switches = permission === 'granted' ? settings : ALL_REMINDERS_OFF;
  // Android also reports `denied` before the first request.
  const isBlocked = permission === 'denied' && isAnyReminderOn(settings);
  // A restored backup turns reminders on without a permission request.
  const needsPermissionRequest =
    permission === 'undecided' && isAnyReminderOn(settings);

  async function saveChanges(changes: ReminderChanges): Promise<void> {
    try {
      const { isPermissionDenied } = await update.mutateAsync(changes);
      if (isPermissionDenied) {
        showSnackbar(t('reminders.denied'));
      }
    } catch {
      showSnackbar(t('shared.saveFailed'));
    }
  }

  return (
    <>
      <RowGroup>
        <ReminderSwitchRows
          switches={switches}
          summaryTime={settings}
          onChange={saveChanges}>
          {switches.weeklySummary && (
            <LinkRow
              icon="clock"
              title={t('reminders.summaryTime.title')}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </ReminderSwitchRows>
      </RowGroup>
      {isBlocked && (
        <Banner
          tone="warning"
          icon="bell-slash"
          message={t('reminders.blocked')}
          action={{
            label: t('reminders.openSystemSettings'),
            onPress: () => notifications.openSystemSettings(),
          }}
          onDismiss={() => saveChanges(ALL_REMINDERS_OFF)}
        />
      )}
      {needsPermissionRequest && (
        <Banner
          tone="warning"
          icon="bell-slash"
          message={t('reminders.denied')}
          action={{
            label: t('reminders.offer.accept'),
            onPress: () => saveChanges(settings),
          }}
          onDismiss={() => saveChanges(ALL_REMINDERS_OFF)}
        />
      )}
      {isSheetOpen && (
        <SummaryTimeSheet
          initialTime={settings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
