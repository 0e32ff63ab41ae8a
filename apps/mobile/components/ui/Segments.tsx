import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './types';

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={cx('flex-row flex-wrap rounded-card border border-hairline bg-glass', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="-my-px min-h-11 shrink grow rounded-pill p-1"
          >
            <View
              className={cx(
                'grow items-center justify-center rounded-pill px-2.5',
                selected && 'bg-white/15',
              )}
            >
              <Text
                variant="label"
                tone={selected ? 'default' : 'muted'}
                numberOfLines={1}
                className="text-[14px]"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
