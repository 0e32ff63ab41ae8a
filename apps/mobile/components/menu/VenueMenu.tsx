import { formatMoney } from '@banquette/core/shared/money';
import type { Venue } from '@banquette/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { Categories } from './Categories';

function ratesOf({ servicePercent, taxPercent }: Venue): string {
  const rates = [servicePercent > 0 && `${servicePercent}% service`, taxPercent > 0 && `${taxPercent}% tax`];
  return rates.some(Boolean) ? ` Prices are before ${rates.filter(Boolean).join(' and ')}.` : '';
}

/** What a minimum spend buys, for guests. A venue with nothing on offer shows no section. */
export function VenueMenu({ venue }: { venue: Venue }): ReactElement | null {
  const menu = useMenu(venue);
  const [picked, setPicked] = useState('');
  const sections = (menu.data ?? [])
    .map(({ category, items }) => ({ category, items: items.filter((item) => item.available) }))
    .filter(({ items }) => items.length > 0);
  const section = sections.find(({ category }) => category === picked) ?? sections[0];
  if (menu.data && !section) return null;

  return (
    <Section title="Bottle menu">
      <QueryView quiet query={{ ...menu, data: section }}>
        {({ category, items }) => (
          <>
            <Categories sections={sections} chosen={category} onChoose={setPicked} />
            <RowGroup>
              {items.map(({ id, name, priceCents }) => (
                <View key={id} accessible className="flex-row items-center gap-4 px-4 py-3.5">
                  <Text className="flex-1">{name}</Text>
                  <Text variant="strong" tabular>
                    {formatMoney(priceCents, venue.currency)}
                  </Text>
                </View>
              ))}
            </RowGroup>
            <Text variant="caption">All of it counts toward your minimum.{ratesOf(venue)}</Text>
          </>
        )}
      </QueryView>
    </Section>
  );
}
