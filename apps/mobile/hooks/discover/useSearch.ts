import { dateSchema } from '@banquette/core/contract/fields';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import { useAddressState } from './useAddressState';

const TYPING_PAUSE_MS = 200;
const optionalName = z.string().min(1).max(60).nullable().catch(null);

const searchParams = z.object({
  text: z.string().max(100).catch(''),
  date: dateSchema.nullable().catch(null),
  genre: optionalName,
  area: optionalName,
  show: z.enum(['all', 'venues', 'events']).catch('all'),
});

export type SearchParams = z.infer<typeof searchParams>;

interface Search {
  params: SearchParams;
  change: (change: Partial<SearchParams>) => void;
  /** The text in the field. It becomes `params.text` when the typing pauses. */
  typed: string;
  setTyped: (text: string) => void;
}

export function useSearch(): Search {
  const [params, change] = useAddressState(searchParams);
  const [typed, setTyped] = useState(params.text);
  useEffect(() => {
    if (typed === params.text) return;
    const timer = setTimeout(() => change({ text: typed }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, params.text, change]);
  return { params, change, typed, setTyped };
}
