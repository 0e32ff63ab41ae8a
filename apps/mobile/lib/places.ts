import { CITIES } from '@banquette/core/shared/cities';
// Bundled, because Hermes has no Intl.DisplayNames.
import countries from './countries.json';

export const COUNTRY_OPTIONS = countries.map(({ code, name, dial }) => ({
  value: code,
  label: `${name} (${dial})`,
}));

export const CITY_OPTIONS = CITIES.map(({ slug, name, country }) => ({
  value: slug,
  label: name,
  hint: countries.find(({ code }) => code === country)?.name,
}));
