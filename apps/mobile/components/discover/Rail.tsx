import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { sizes } from '@/lib/design/tokens';

const GAP = 12;

interface RailProps<Item> {
  items: Item[];
  cardWidth: number;
  renderCard: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** Cards that scroll sideways under the gutter and snap into place. Only those near the view are drawn. */
export function Rail<Item extends { id: string }>({
  items,
  cardWidth,
  renderCard,
  onEndReached,
}: RailProps<Item>): ReactElement {
  return (
    <View className="-mx-5">
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => (
          <View style={{ width: cardWidth, marginRight: GAP }}>{renderCard(item)}</View>
        )}
        contentContainerStyle={{ paddingLeft: sizes.gutter, paddingRight: sizes.gutter - GAP }}
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + GAP}
        decelerationRate="fast"
        initialNumToRender={4}
        windowSize={3}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.3}
      />
    </View>
  );
}
