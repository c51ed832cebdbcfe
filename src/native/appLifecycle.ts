import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../services/device';
import { NativeRecents } from './specs/NativeRecentsAndroid';

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
  // Android takes its snapshot before JavaScript can render a cover. iOS needs
  // no call: the app lock renders one while the state is `inactive`.
  setSnapshotHidden: isHidden => NativeRecents?.setSnapshotHidden(isHidden),
};

/** iOS can report `unknown` during launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}
