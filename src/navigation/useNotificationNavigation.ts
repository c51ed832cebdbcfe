import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOverlayRegistry } from '../components/overlay/OverlayHost';
import { usePeriodSelection } from '../hooks/figures/usePeriodSelection';
import { useAppLock } from '../hooks/lock/useAppLock';
import type { NotificationTarget } from '../services/notifications';
import { useServices } from '../services/ServicesContext';
import type { StackParamList, StackScreenProps } from './routes';

/** These forms have no discard guard, so a press waits for them to close. */
const UNGUARDED_FORM_ROUTES: readonly string[] = [
  'ChangeEmail',
  'ChangePassword',
  'DeleteAccount',
] satisfies (keyof StackParamList)[];

/** Opens the target of a pressed notification, once the app is unlocked. */
export function useNotificationNavigation(): void {
  const { notifications } = useServices();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const { closeOverlays } = useOverlayRegistry();
  const { selectPeriod } = usePeriodSelection();
  const hasUnguardedForm = useNavigationState(({ routes }) =>
    routes.some(({ name }) => UNGUARDED_FORM_ROUTES.includes(name)),
  );
  const canNavigate = useAppLock().status === 'open' && !hasUnguardedForm;

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    closeOverlays();
    if (target.screen === 'insights') {
      selectPeriod({ kind: 'custom', range: target.range }, 'notification');
      // A form with unsaved changes intercepts this action and asks first.
      navigation.popTo('Tabs', { screen: 'Insights' });
    } else if (navigation.getState().routes.at(-1)?.name !== 'AddEntry') {
      // On an open Add entry, this would clear its params and reset its form.
      navigation.navigate('AddEntry');
    }
  });

  // The service holds a press for as long as it has no listener.
  useEffect(
    () =>
      canNavigate
        ? notifications.onPress(target => openTarget(target))
        : undefined,
    [notifications, canNavigate],
  );
}
