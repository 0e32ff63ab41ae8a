import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/lib/design/tokens';
import { cx } from '../cx';
import { Text } from '../Text';
import { Field, fieldBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

function Affix({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? <Text variant="detail">{children}</Text> : children;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <View className={fieldBox(error, focused)}>
        <Affix>{prefix}</Affix>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.faint}
          selectionColor={colors.accentLight}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cx(
            'min-w-0 flex-1 self-stretch font-medium text-[16px] text-ink',
            input.multiline && 'min-h-28 py-4',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        <Affix>{suffix}</Affix>
      </View>
    </Field>
  );
}
