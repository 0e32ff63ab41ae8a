import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export const SEARCH_PROMPT = 'Venues, events, DJs';

/** Looks like the search field, and opens the screen that has it. Its filter button carries Discover's chips along. */
export function SearchEntry({ date, genre }: { date: string; genre: string | null }): ReactElement {
  return (
    <View className="min-h-[50px] flex-row items-center rounded-input border border-hairline bg-glass pr-1">
      <Touchable
        label={`Search: ${SEARCH_PROMPT}`}
        onPress={() => router.push('/search')}
        className="flex-1 flex-row items-center gap-2.5 self-stretch rounded-input pl-4"
      >
        <Icon name="search-outline" tone="muted" />
        <Text tone="muted" numberOfLines={1} className="shrink text-[16px]">
          {SEARCH_PROMPT}
        </Text>
      </Touchable>
      <IconButton
        icon="options-outline"
        label="Filters"
        variant="plain"
        onPress={() => router.push({ pathname: '/search', params: genre ? { date, genre } : { date } })}
      />
    </View>
  );
}
