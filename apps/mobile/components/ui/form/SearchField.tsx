import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/lib/design/tokens';
import { cx } from '../cx';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also its label. */
  placeholder: string;
  right?: ReactNode;
  /** A 44-high pill, for a header. */
  compact?: boolean;
}

export function SearchField({ right, compact, className, ...input }: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={cx(
        'flex-row items-center border bg-glass pl-4 pr-1',
        compact ? 'min-h-11 rounded-pill' : 'min-h-[50px] rounded-input',
        focused ? 'border-accent-light' : 'border-hairline',
        className,
      )}
    >
      <Icon name="search-outline" size={compact ? 18 : 20} tone="muted" />
      <TextInput
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={100}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentLight}
        className="min-w-0 flex-1 self-stretch px-2.5 font-regular text-[16px] text-ink"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          variant="plain"
          tone="muted"
          className="-my-px"
          onPress={() => input.onChangeText('')}
        />
      )}
      {right}
    </View>
  );
}
