import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';

type NavigationContainer = NavigationContainerRef<ParamListBase>;

// React Navigation registers each container in this global for developer tools.
const containers = new Map<NavigationContainer, unknown>();
Object.assign(globalThis, { REACT_NAVIGATION_DEVTOOLS: containers });

/** Returns the mounted container. The launch screen has none. */
export function getNavigationContainer(): NavigationContainer | undefined {
  return [...containers.keys()].find(container => container.isReady());
}
