import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { BackHeader } from '../../components/layout/BackHeader';
import { Screen } from '../../components/layout/Screen';
import { SplitRow } from '../../components/layout/SplitRow';
import { CardSegment } from '../../components/list/CardSegment';
import { RowsShimmer } from '../../components/list/RowsShimmer';
import { NO_SCROLL_ANCHORING } from '../../components/list/scrollAnchoring';
import { LoadError } from '../../components/LoadError';
import { StateMessage } from '../../components/StateMessage';
import type { EntryType } from '../../domain/entry';
import { useOverview } from '../../hooks/figures/useOverview';
import {
  type TitleGroupList,
  useTitleGroups,
} from '../../hooks/figures/useTitleGroups';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useMoney } from '../../hooks/locale/useMoney';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';
import { PeriodPicker } from './PeriodPicker';
import { TitleGroupRow } from './TitleGroupRow';

/** Every source or every cost of Home's period. */
export function TitleGroupsScreen({
  route,
}: StackScreenProps<'TitleGroups'>): ReactNode {
  const { type } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { period, range } = useOverview();
  const list = useTitleGroups(type, range);

  return (
    <Screen>
      <BackHeader title={t(`home.groups.${type}.allTitle`)} />
      <FlashList
        data={list.groups}
        keyExtractor={group => group.titleKey}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        ListHeaderComponent={
          <View style={styles.header}>
            <SplitRow>
              <AppText weight="medium">
                {t(`shared.entryTypes.${type}`)}
              </AppText>
              <PeriodPicker period={period} />
            </SplitRow>
            <ListSummary type={type} list={list} />
          </View>
        }
        renderItem={({ item: group, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === list.groups.length - 1}>
            <View style={styles.row}>
              <TitleGroupRow
                group={group}
                typeTotalMinor={list.totalMinor}
                range={range}
              />
            </View>
          </CardSegment>
        )}
      />
    </Screen>
  );
}

interface ListSummaryProps {
  type: EntryType;
  list: TitleGroupList;
}

/** The total of the rows, or the state that explains why there are none. */
function ListSummary({ type, list }: ListSummaryProps): ReactNode {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const { formatMoney } = useMoney();
  const refreshJournal = useJournalRefresh();
  const groupCount = list.groups.length;

  if (list.status === 'pending') {
    return <RowsShimmer rowCount={6} />;
  }
  if (list.status === 'error') {
    return (
      <LoadError title={t('home.stale.message')} onRetry={refreshJournal} />
    );
  }
  if (groupCount === 0) {
    return (
      <Card>
        <StateMessage
          icon="calendar-day"
          title={t(`home.groups.${type}.emptyTitle`)}
          message={t('home.groups.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <View style={styles.total}>
      <FittedText variant="display">{formatMoney(list.totalMinor)}</FittedText>
      <AppText variant="label" color="textSecondary">
        {t(`home.groups.${type}.summary`, getCountOptions(groupCount))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  total: { marginTop: -spacing.md },
  row: { paddingHorizontal: spacing.lg },
});
