import { findCity } from '@banquette/core/shared/cities';
import { GENRES } from '@banquette/core/venues/genres';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormChips } from '@/components/ui/form/FormChips';
import { FormNumber } from '@/components/ui/form/FormNumber';
import { FormSelect } from '@/components/ui/form/FormSelect';
import { FormText } from '@/components/ui/form/FormText';
import { Section } from '@/components/ui/Section';
import { CITY_OPTIONS } from '@/lib/places';
import { PositionField } from './PositionField';
import type { Profile, ProfileValues } from './profile';

const PAIR = 'flex-row flex-wrap gap-4';
const HALF = 'shrink grow basis-56';

/** The venue's public profile, for a new venue and for its settings. */
export function ProfileFields({
  control,
}: {
  control: Control<ProfileValues, unknown, Profile>;
}): ReactElement {
  const [slug, genres] = useWatch({ control, name: ['city', 'genres'] });
  const position = useController({ control, name: 'position' });
  const city = findCity(slug);
  const offered = [...new Set([...GENRES, ...genres])].map((genre) => ({ value: genre, label: genre }));

  return (
    <View className="gap-8">
      <Section title="The venue" className="gap-4">
        <FormText control={control} name="name" label="Venue name" autoCapitalize="words" />
        <FormText
          control={control}
          name="description"
          label="Description"
          placeholder="The room, the sound, the crowd"
          multiline
        />
        <FormChips control={control} name="genres" label="Music" options={offered} multiple />
      </Section>

      <Section title="Where it is" className="gap-4">
        <View className={PAIR}>
          <FormSelect
            control={control}
            name="city"
            label="City"
            options={CITY_OPTIONS}
            hint={city && `${city.name} time, prices in ${city.currency}`}
            className={HALF}
          />
          <FormText
            control={control}
            name="area"
            label="Area"
            placeholder="The neighbourhood"
            autoCapitalize="words"
            className={HALF}
          />
        </View>
        <FormText
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          autoComplete="street-address"
        />
        {city && (
          <PositionField
            city={city}
            text={position.field.value}
            onChange={position.field.onChange}
            error={position.fieldState.error?.message}
          />
        )}
      </Section>

      <Section title="At the door" className="gap-4">
        <FormText control={control} name="dressCode" label="Dress code" />
        <View className={PAIR}>
          <FormNumber
            control={control}
            name="minimumAge"
            label="Minimum age"
            suffix="years"
            hint="0 for none"
            className={HALF}
          />
          <FormText
            control={control}
            name="contact"
            label="Public contact"
            hint="A phone or e-mail that guests can see"
            autoCapitalize="none"
            className={HALF}
          />
        </View>
      </Section>
    </View>
  );
}
