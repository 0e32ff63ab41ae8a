import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onAccountChange } from './account';

interface ChosenCity {
  slug: string | null;
  /** The home city at the time of choosing. A new one ends the choice. */
  homeCity: string | null;
}

const NO_CHOICE: ChosenCity = { slug: null, homeCity: null };

/** The city picked in the switcher, kept across restarts. */
export const useChosenCity = create<ChosenCity>()(
  persist(() => NO_CHOICE, { name: 'banquette:city', storage: createJSONStorage(() => AsyncStorage) }),
);

onAccountChange(() => void useChosenCity.setState(NO_CHOICE));
