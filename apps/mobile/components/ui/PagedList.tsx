import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '@/lib/design/tokens';
import { Banner } from './Banner';
import { ErrorState, type ShownError } from './ErrorState';
import { SkeletonRows } from './Skeleton';
import { useTabBarClearance } from './useTabBarClearance';

interface PagedQuery<Item> {
  items: readonly Item[];
  isLoading: boolean;
  error: ShownError | null;
  hasMore: boolean;
  loadMore: () => unknown;
  isLoadingMore: boolean;
  refresh: () => unknown;
  isRefreshing: boolean;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactNode;
  /** Needed only where items have no `id`. */
  keyOf?: (item: Item, index: number) => string;
  header?: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  columns?: number;
  /** Leaves room for the tab bar under the last row. */
  tab?: boolean;
}

function idOf(item: object, index: number): string {
  return String('id' in item ? item.id : index);
}

/** A long list that loads its next page near the end, with every state built in. */
export function PagedList<Item extends object>({
  query,
  renderItem,
  empty,
  keyOf = idOf,
  header,
  skeleton = <SkeletonRows />,
  gap = 12,
  columns = 1,
  tab,
}: PagedListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  const { items, error, hasMore, isLoadingMore, loadMore, refresh } = query;
  const cell = { paddingHorizontal: gap / 2, paddingBottom: gap };
  const withoutItems = error ? <ErrorState error={error} onRetry={refresh} /> : empty;

  return (
    <View className="flex-1" style={{ marginHorizontal: -gap / 2 }}>
      <FlashList
        tabIndex={0}
        data={items}
        numColumns={columns}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={cell}>{renderItem(item, index)}</View>}
        onEndReached={() => hasMore && !isLoadingMore && void loadMore()}
        onEndReachedThreshold={0.6}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: tab ? tabBarClearance : bottom + sizes.gutter }}
        refreshControl={
          <RefreshControl
            refreshing={query.isRefreshing}
            onRefresh={() => void refresh()}
            tintColor={colors.accent}
            colors={[colors.accent]}
          />
        }
        ListHeaderComponent={header ? <View style={cell}>{header}</View> : null}
        ListEmptyComponent={<View style={cell}>{query.isLoading ? skeleton : withoutItems}</View>}
        ListFooterComponent={
          <View style={cell}>
            {isLoadingMore && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
            {error && items.length > 0 && (
              <Banner
                message={error.message}
                action={{ label: 'Try again', onPress: hasMore ? loadMore : refresh }}
              />
            )}
          </View>
        }
      />
    </View>
  );
}
