import { isTable, type TablePiece } from '@banquette/core/floorplan/draft';
import { repeatedNames } from '@banquette/core/floorplan/plan';
import { priceSchema, tableInputSchema } from '@banquette/core/floorplan/schema';
import { isSamePrice } from '@banquette/core/nights/prices';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormNumber } from '@/components/ui/form/FormNumber';
import { FormSwitch } from '@/components/ui/form/FormSwitch';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import type { DraftStore } from '@/store/floorDraft';
import { PriceFields } from '../PriceFields';

interface TableFormProps {
  store: DraftStore;
  table: TablePiece;
  currency: string;
}

/** Every keystroke goes into the draft, right or wrong, so the room shows it and a save cannot miss it. */
export function TableForm({ store, table, currency }: TableFormProps): ReactElement {
  const { key, zone, minSpendCents, depositCents } = table;
  const { control, subscribe, trigger, setValue } = useZodForm(tableInputSchema, table);
  const tables = useStore(store, (draft) => draft.pieces).filter(isTable);
  const otherZones = [...new Set(tables.map((each) => each.zone))].filter((other) => other && other !== zone);
  const inZone = tables.filter((each) => each.zone === zone);
  const canPriceZone =
    priceSchema.safeParse(table).success && !inZone.every((each) => isSamePrice(each, table));

  useEffect(() => {
    void trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        const edit = Object.fromEntries(Object.entries(values).filter(([field]) => field === name));
        store.getState().edit([key], edit, `${key} ${name}`);
        void trigger();
      },
    });
  }, [store, key, subscribe, trigger]);

  return (
    <>
      <View className="flex-row gap-3">
        <FormText
          control={control}
          name="name"
          label="Name"
          className="flex-1"
          autoCorrect={false}
          error={repeatedNames(tables).includes(table) ? 'Another table has this name.' : undefined}
        />
        <FormNumber control={control} name="capacity" label="Seats" className="flex-1" />
      </View>
      <View className="gap-2">
        <FormText control={control} name="zone" label="Zone" />
        {otherZones.length > 0 && (
          <ChipRow>
            {otherZones.map((other) => (
              <Chip
                key={other}
                label={other}
                accessibilityLabel={`Put in ${other}`}
                onPress={() => setValue('zone', other)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <PriceFields control={control} currency={currency} />
      {inZone.length > 1 && (
        <Button
          label={`Price all ${inZone.length} in ${zone} like this`}
          variant="secondary"
          size="small"
          disabled={!canPriceZone}
          onPress={() =>
            store.getState().edit(
              inZone.map((each) => each.key),
              { minSpendCents, depositCents },
            )
          }
        />
      )}
      <FormSwitch control={control} name="active" label="On sale" />
    </>
  );
}
