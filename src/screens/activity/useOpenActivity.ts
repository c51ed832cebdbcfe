import { useNavigation } from '@react-navigation/native';
import type { EntryFilter } from '../../domain/entry';

/** Returns a function that shows the Activity tab with `filter` applied. */
export function useOpenActivity(): (filter: EntryFilter) => void {
  const navigation = useNavigation();
  return filter =>
    navigation.navigate(
      'Tabs',
      { screen: 'Activity', params: { filter } },
      // Without `pop`, a pushed screen would push a second tab navigator.
      { pop: true },
    );
}
