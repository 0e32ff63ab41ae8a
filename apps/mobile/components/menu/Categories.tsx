import type { MenuSection } from '@banquette/core/menu/sections';
import { formatCount } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

interface CategoriesProps {
  sections: MenuSection[];
  chosen: string;
  onChoose: (category: string) => void;
  /** A column beside the items, in place of chips above them. */
  column?: boolean;
}

export function Categories({ sections, chosen, onChoose, column }: CategoriesProps): ReactElement {
  if (!column) {
    return (
      <ChipRow>
        {sections.map(({ category }) => (
          <Chip
            key={category}
            label={category}
            selected={category === chosen}
            onPress={() => onChoose(category)}
          />
        ))}
      </ChipRow>
    );
  }
  return (
    <View className="w-1/4">
      <ScrollView contentContainerClassName="pb-5">
        <RowGroup>
          {sections.map(({ category, items }) => (
            <Row
              key={category}
              label={category}
              hint={formatCount(items.length, 'item')}
              selected={category === chosen}
              onPress={() => onChoose(category)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </View>
  );
}
