import { useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { confirmDiscard } from '@/components/ui/confirm';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';

interface Inspector<Values, Item> {
  /** What the form is open for. */
  editing: Item | 'new' | null;
  edit: (item: Item | 'new', values: DefaultValues<Values>) => Promise<void>;
  close: () => Promise<void>;
  /** Closes with no question, after a save or a delete. */
  finish: () => void;
}

/** Points one form at one row of a list after another, and asks before typed changes are dropped. */
export function useInspectorForm<Values extends FieldValues, Item>(
  form: Pick<UseFormReturn<Values>, 'reset' | 'formState'>,
): Inspector<Values, Item> {
  const [editing, setEditing] = useState<Item | 'new' | null>(null);
  const dirty = form.formState.isDirty && editing !== null;
  useLeaveGuard(dirty);

  async function edit(item: Item | 'new', values: DefaultValues<Values>): Promise<void> {
    if (dirty && !(await confirmDiscard())) return;
    form.reset(values);
    setEditing(item);
  }

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) setEditing(null);
  }

  return { editing, edit, close, finish: () => setEditing(null) };
}
