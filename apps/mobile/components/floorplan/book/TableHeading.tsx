import type { Table } from '@banquette/core/floorplan/schema';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { moveFocus } from './moveFocus';

interface TableHeadingProps {
  table: Table;
  title: string;
  right?: ReactNode;
}

/** It takes the focus as it appears, so that Continue is not a roomful of tables away. */
export function TableHeading({ table, title, right }: TableHeadingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View
        ref={moveFocus}
        accessible
        role="heading"
        aria-level={2}
        tabIndex={-1}
        className="shrink grow basis-28 web:!outline-none"
      >
        <Text variant="eyebrow">{`${table.zone} · Seats ${table.capacity}`}</Text>
        <Text variant="heading" className="text-[24px]">
          {title}
        </Text>
      </View>
      {right}
    </View>
  );
}
