import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PagedRows } from '../../hooks/activity/usePagedRows';
import { spacing } from '../../styles/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LoadError } from '../LoadError';
import { Shimmer } from '../Shimmer';
import { CardSegment } from './CardSegment';
import { RowsShimmer } from './RowsShimmer';
import { NO_SCROLL_ANCHORING } from './scrollAnchoring';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface PagedCardListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  pagedRows: PagedRows<Row>;
  /** Consecutive rows with the same key share a card. */
  getSectionKey(row: Row): string | number;
  getSectionHeader(firstRow: Row): SectionHeaderProps;
  renderRow(row: Row): ReactNode;
  header: ReactNode;
  /** Shown below the last page. */
  footnote?: string;
  emptyState: ReactNode;
  errorTitle: string;
}

/** A virtualised list of cards, with its loading, empty and error states. */
export function PagedCardList<Row extends { id: string }>({
  ref,
  pagedRows,
  getSectionKey,
  getSectionHeader,
  renderRow,
  header,
  footnote,
  emptyState,
  errorTitle,
}: PagedCardListProps<Row>): ReactNode {
  const { status, rows, isPlaceholder, hasNextPage } = pagedRows;

  function renderItem({ item, index }: ListRenderItemInfo<Row>): ReactElement {
    const key = getSectionKey(item);
    const previousRow = rows[index - 1];
    const nextRow = rows[index + 1];
    const isFirst = !previousRow || getSectionKey(previousRow) !== key;
    const isLast = !nextRow || getSectionKey(nextRow) !== key;
    return (
      <>
        {isFirst && <SectionHeader {...getSectionHeader(item)} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </CardSegment>
      </>
    );
  }

  // Rows from before a failed refresh may be outdated, so they are not shown.
  if (status === 'error') {
    return (
      <StateContainer>
        <LoadError title={errorTitle} onRetry={pagedRows.reloadRows} />
      </StateContainer>
    );
  }
  if (rows.length === 0) {
    return status === 'pending' || isPlaceholder ? (
      <StateContainer>
        <Shimmer width={96} height={14} />
        <RowsShimmer rowCount={6} />
      </StateContainer>
    ) : (
      <StateContainer>
        <Card>{emptyState}</Card>
      </StateContainer>
    );
  }
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={renderItem}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footnote !== undefined && !hasNextPage ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.footnote}>
            {footnote}
          </AppText>
        ) : null
      }
      onEndReached={pagedRows.loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function StateContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footnote: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
});
