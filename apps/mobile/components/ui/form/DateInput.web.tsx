import type { ReactElement } from 'react';
import type { DateInputProps } from './dates';

export function DateInput({ label, onChange, ...input }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      className="h-14 w-full rounded-input border border-solid border-hairline bg-glass px-4 font-medium text-[16px] text-ink focus-within:border-accent-light"
      {...input}
    />
  );
}
