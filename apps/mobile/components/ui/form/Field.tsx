import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '../cx';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where the layout already says what the field is. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The classes of the box that every kind of field draws. */
export function fieldBox(error: string | undefined, focused = false): string {
  const calm = focused ? 'border-accent-light' : 'border-hairline';
  return cx(
    'min-h-14 flex-row items-center gap-2 rounded-input border bg-glass px-4',
    error ? 'border-danger' : calm,
  );
}

/** A small capital label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={cx('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="eyebrow" tone="muted" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger" className="px-1">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
