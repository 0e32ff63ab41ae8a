import { SIGN_IN_CODE_LENGTH } from '@banquette/core/auth/schema';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  value: string;
  invalid: boolean;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

const CELLS = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** One real input lies over the six cells, so that paste, autofill and screen readers treat it as one field. */
export function CodeField({ value, invalid, onChange, onSubmit }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const cursor = focused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;
  const restingBorder = invalid ? 'border-danger' : 'border-hairline';
  return (
    <View>
      <View className="flex-row gap-2" aria-hidden>
        {CELLS.map((index) => (
          <View
            key={index}
            className={`min-h-16 flex-1 items-center justify-center rounded-input border bg-raised ${index === cursor ? 'border-accent-light' : restingBorder}`}
          >
            <Text variant="figure" tabular>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        className="absolute inset-0 text-base text-transparent"
        value={value}
        onChangeText={(typed) => onChange(typed.normalize('NFKC').replace(/\D/g, ''))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        selectionColor="transparent"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </View>
  );
}
