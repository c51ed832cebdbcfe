import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useHasEntries } from '../../hooks/entries/useEntry';
import { useAppLock } from '../../hooks/lock/useAppLock';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';
import { OfferSheet } from './OfferSheet';

/** Opens over the tabs once the journal has an entry, until it is answered. */
export function RemindersOffer(): ReactNode {
  const isFocused = useIsFocused();
  // A sheet that mounts below the lock would receive the back button's presses.
  const isLocked = useAppLock().status === 'locked';
  const { data: settings } = useReminderSettings();
  const { data: hasEntries } = useHasEntries();
  // Closes the sheet even if the answer cannot be saved.
  const [isDeclined, setIsDeclined] = useState(false);

  if (!settings || settings.offerShown || isDeclined || isLocked) {
    return null;
  }
  return (
    isFocused &&
    hasEntries && (
      <OfferSheet
        summaryTime={settings}
        onDecline={() => setIsDeclined(true)}
      />
    )
  );
}
