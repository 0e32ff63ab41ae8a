import { useState, type ReactElement, type ReactNode } from 'react';
import { PickerSheet } from '@/components/ui/form/PickerSheet';
import { TitleHeader } from '@/components/ui/TitleHeader';
import type { BrowsedCity } from '@/hooks/discover/useCity';
import { CITY_OPTIONS } from '@/lib/places';

interface CityHeaderProps {
  browsed: BrowsedCity;
  eyebrow: string;
  right?: ReactNode;
}

/** The city's name, which is also the switcher. */
export function CityHeader({ browsed: { city, choose }, eyebrow, right }: CityHeaderProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TitleHeader
        eyebrow={eyebrow}
        title={city.name}
        titleLabel={`${city.name}. Change city`}
        onTitlePress={() => setOpen(true)}
        right={right}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Choose a city"
        options={CITY_OPTIONS}
        value={city.slug}
        onChange={choose}
      />
    </>
  );
}
