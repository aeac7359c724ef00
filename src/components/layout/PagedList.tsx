import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import type {Page} from '../../../domain/api/common';
import {useRefresh} from '../../shared/hooks/useRefresh';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import {FLOATING_BUTTON_INSET} from '../FloatingButton';
import {QueryStatus, type QueryResult} from '../states/QueryStatus';

interface PagedListProps<Item> {
  query: QueryResult<{pages: Page<Item>[]}> & {
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized, infinitely scrolling list whose rows form one card. */
export const PagedList = <Item extends {id: string}>({
  query,
  renderRow,
  header,
  emptyState,
}: PagedListProps<Item>) => {
  const {t} = useTranslation();
  const {currentData, hasNextPage, isFetching} = query;
  const items = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={[layout.column, styles.margins]}>
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === items.length - 1 && styles.lastCell,
            ]}>
            <View style={index > 0 && layout.topDivider}>
              {renderRow(item)}
            </View>
          </View>
        </View>
      )}
      ListHeaderComponent={
        <View
          style={[layout.column, layout.stack, styles.margins, styles.header]}>
          {header}
          <QueryStatus query={query} />
          {/* An empty last child turns the stack's gap into the margin above the first row. */}
          <View>{currentData && items.length === 0 && emptyState}</View>
        </View>
      }
      ListFooterComponent={
        <View style={[layout.centered, styles.footer]}>
          {hasNextPage && isFetching && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.action}
            />
          )}
        </View>
      }
      onEndReached={() => hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={2}
      refreshControl={<RefreshControl {...useRefresh(query.refetch)} />}
      // A new first row must come into view instead of being inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
    />
  );
};

const styles = StyleSheet.create({
  margins: {paddingHorizontal: spacing.lg},
  header: {paddingTop: spacing.md},
  cell: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
  firstCell: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  footer: {height: FLOATING_BUTTON_INSET},
});
