import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/lib/design/haptics';
import { cx } from './cx';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, in the plural. The buttons read "Fewer guests" and "More guests". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  format?: (value: number) => string;
  className?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max = Infinity,
  format = String,
  className,
}: StepperProps): ReactElement {
  function step(by: number): void {
    haptics.selection();
    onChange(value + by);
  }

  return (
    <View
      className={cx(
        'flex-row items-center justify-between rounded-pill border border-hairline bg-glass',
        className,
      )}
    >
      <IconButton
        icon="remove"
        label={`Fewer ${label}`}
        variant="plain"
        className="-my-px"
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Text aria-live="polite" variant="label" tabular className="min-w-5 text-center text-[14px]">
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`More ${label}`}
        variant="plain"
        className="-my-px"
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}
