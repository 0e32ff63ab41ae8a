import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { BoundInput } from './bound';
import { TextField, type TextFieldProps } from './TextField';

export type Parsed<Value> = { value: Value } | { problem: string };

interface Conversion<Value> {
  parse: (text: string) => Parsed<Value>;
  format: (value: Value) => string;
}

/** What the form holds while the text cannot be read. No schema accepts it. */
const UNREADABLE = NaN;

/** A field whose text stands for another value. What was typed stays as typed until the field is left. */
export function FormParsed<Values extends FieldValues, Output, Value>({
  control,
  name,
  nullable,
  parse,
  format,
  ...input
}: BoundInput<Values, Output> & TextFieldProps & Conversion<Value>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<string | null>(null);

  function valueOf(text: string): Value | number | null {
    if (nullable && text.trim() === '') return null;
    const parsed = parse(text);
    return 'value' in parsed ? parsed.value : UNREADABLE;
  }

  // A value that was set from outside, as by a reset, replaces what was typed.
  const isTyped = typed !== null && Object.is(valueOf(typed), value);
  const isBlank = value === null || value === undefined || value === '' || Object.is(value, UNREADABLE);
  const settled = isBlank ? '' : format(value);
  const text = isTyped ? typed : settled;
  const parsed = parse(text);
  const problem = 'problem' in parsed && valueOf(text) !== null ? parsed.problem : undefined;

  return (
    <TextField
      ref={ref}
      value={text}
      autoCorrect={false}
      autoCapitalize="none"
      onChangeText={(next) => {
        setTyped(next);
        onChange(valueOf(next));
      }}
      onBlur={() => {
        if (!problem) setTyped(null);
        onBlur();
      }}
      {...input}
      error={fieldState.error && (problem ?? fieldState.error.message)}
    />
  );
}
