import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device';
import { createEmitter } from '../services/emitter';

export function createConnectivity(): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The reachability check polls a Google host on iOS. `configure` removes
  // existing listeners, so it comes first.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    // Null means that the state is not known yet.
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, onChange: changes.subscribe };
}
