import type { UseQueryResult } from '@tanstack/react-query';
import {
  getReminderSettings,
  updateReminderSettings,
} from '../../db/reminders/reminderSettings';
import {
  isAnyReminderOn,
  type ReminderChanges,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import type { PermissionStatus } from '../../services/notifications';
import { useServices } from '../../services/ServicesContext';
import { useDeviceQuery } from '../device/useDeviceQuery';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The owner's choices. They apply only while the permission is granted. */
export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  return useJournalQuery(['reminderSettings'], ({ database }) =>
    getReminderSettings(database),
  );
}

export function useNotificationPermission(): UseQueryResult<PermissionStatus> {
  const { notifications } = useServices();
  return useDeviceQuery('notificationPermission', () =>
    notifications.getPermissionStatus(),
  );
}

/**
 * Requests the permission if the changes turn a reminder on. They are saved
 * whatever the answer, so they apply once the system settings allow them.
 */
export function useUpdateReminderSettings(): JournalMutation<
  ReminderChanges,
  { isPermissionDenied: boolean }
> {
  const { refetch: refetchPermission } = useNotificationPermission();
  return useJournalMutation(
    async ({ database, services }, changes: ReminderChanges) => {
      let isPermissionDenied = false;
      if (isAnyReminderOn(changes)) {
        const status = await services.notifications.requestPermission();
        isPermissionDenied = status !== 'granted';
        await refetchPermission();
      }
      await updateReminderSettings(database, changes);
      return { isPermissionDenied };
    },
  );
}
