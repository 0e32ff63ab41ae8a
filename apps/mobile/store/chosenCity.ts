import * as z from 'zod';
import { create } from 'zustand';
import { readStored, store } from '@/lib/storage';
import { onAccountChange } from './account';

const STORAGE_KEY = 'banquette:city';

const choiceSchema = z.object({
  slug: z.string().nullable(),
  /** The home city at the time of choosing. A new one ends the choice. */
  homeCity: z.string().nullable(),
});

/** The city picked in the switcher, kept across restarts. */
export const useChosenCity = create<z.infer<typeof choiceSchema>>(() => ({ slug: null, homeCity: null }));

void readStored(STORAGE_KEY, choiceSchema).then((saved) => saved && useChosenCity.setState(saved));
useChosenCity.subscribe((choice) => void store(STORAGE_KEY, choice));
onAccountChange(() => useChosenCity.setState(useChosenCity.getInitialState()));
