import type { Table } from '@banquette/core/floorplan/schema';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { View } from 'react-native';
import { FormMoney } from '@/components/ui/form/FormMoney';

const LABELS = { minSpendCents: 'Minimum spend', depositCents: 'Deposit' };

export function PriceFields<Values extends Pick<Table, keyof typeof LABELS>, Output>(form: {
  control: Control<Values, unknown, Output>;
  currency: string;
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      {Object.entries(LABELS).map(([name, label]) => (
        <FormMoney key={name} {...form} name={name as FieldPath<Values>} label={label} className="flex-1" />
      ))}
    </View>
  );
}
