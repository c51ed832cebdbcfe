import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { ActivityFilters } from './ActivityFilters';
import { ActivityHeader } from './ActivityHeader';
import { ActivityList } from './ActivityList';
import { SelectionActionBar } from './SelectionActionBar';
import { SelectionHeader } from './SelectionHeader';
import { useActivityFilter } from './useActivityFilter';
import { useEntrySelection } from './useEntrySelection';

export function ActivityScreen({
  navigation,
  route,
}: TabScreenProps<'Activity'>): ReactNode {
  const { filter, values, setValues } = useActivityFilter(route.params);
  const selection = useEntrySelection(filter);
  const { isSelecting } = selection;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting && styles.hidden });
  }, [navigation, isSelecting]);

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader filter={filter} selection={selection} />
      ) : (
        <ActivityHeader range={filter.range} />
      )}
      <ActivityFilters values={values} onChange={setValues} />
      <ActivityList
        filter={filter}
        selection={selection}
        onClearFilter={() => setValues({})}
      />
      {isSelecting && <SelectionActionBar selection={selection} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
