import { matchesSearch } from '@banquette/core/shared/text';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { haptics } from '@/lib/design/haptics';
import { chosen } from '../chosen';
import { cx } from '../cx';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { Option } from '../types';
import { SearchField } from './SearchField';

const MOST_WITHOUT_SEARCH = 12;

interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

function OptionRows<Value extends string | number>({
  options,
  value,
  onChange,
}: Choice<Value>): ReactElement {
  return (
    <View>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="button"
          aria-label={[option.label, option.hint].filter(Boolean).join(', ')}
          {...chosen(option.value === value)}
          onPress={() => onChange(option.value)}
          className={cx(
            'min-h-[52px] flex-row items-center gap-3 rounded-input px-4 py-2 active:bg-selected',
            option.value === value && 'bg-selected',
          )}
        >
          <View className="flex-1">
            <Text variant="label">{option.label}</Text>
            {!!option.hint && <Text variant="caption">{option.hint}</Text>}
          </View>
          {option.value === value && <Icon name="checkmark" tone="accent" />}
        </Pressable>
      ))}
      {options.length === 0 && (
        <Text tone="muted" className="py-8 text-center">
          Nothing matches.
        </Text>
      )}
    </View>
  );
}

function SearchableRows<Value extends string | number>({ options, ...choice }: Choice<Value>): ReactElement {
  const [typed, setTyped] = useState('');
  const matching = options.filter(({ label, hint = '' }) => matchesSearch(typed, label, hint));
  return (
    <>
      <SearchField placeholder="Search" value={typed} onChangeText={setTyped} />
      {/* A fixed height keeps the sheet still while the list narrows. */}
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" className="h-96">
        <OptionRows options={matching} {...choice} />
      </ScrollView>
    </>
  );
}

interface PickerSheetProps<Value> extends Choice<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
}

/** Closes itself as an option is chosen. */
export function PickerSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>): ReactElement {
  const Rows = options.length > MOST_WITHOUT_SEARCH ? SearchableRows : OptionRows;

  function choose(next: Value): void {
    haptics.selection();
    sheet.onClose();
    onChange(next);
  }

  return (
    <Sheet {...sheet}>
      <Rows options={options} value={value} onChange={choose} />
    </Sheet>
  );
}
