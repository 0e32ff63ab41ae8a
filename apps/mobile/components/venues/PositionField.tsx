import { distanceKm, formatDistance, isInCity } from '@banquette/core/discover/geo';
import type { City } from '@banquette/core/shared/cities';
import { formatPosition, typedPositionSchema } from '@banquette/core/venues/position';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { useLocation } from '@/hooks/discover/useLocation';
import { useServices } from '@/hooks/shared/useServices';

interface PositionFieldProps {
  city: City;
  /** The coordinates. The pin and the device's location both fill them in. */
  text: string;
  onChange: (text: string) => void;
  error: string | undefined;
}

export function PositionField({ city, text, onChange, error }: PositionFieldProps): ReactElement {
  const { map } = useServices();
  const { locate } = useLocation();
  const [notLocated, setNotLocated] = useState(false);
  const position = useMemo(() => typedPositionSchema.safeParse(text).data ?? null, [text]);

  async function takeFromDevice(): Promise<void> {
    const here = await locate();
    setNotLocated(!here);
    if (here) onChange(formatPosition(here));
  }

  return (
    <View className="gap-4">
      {map && (
        <View className="h-60 overflow-hidden rounded-card border border-hairline">
          <map.PositionPicker
            key={city.slug}
            label="Position of the venue"
            center={city}
            value={position}
            onChange={(pin) => onChange(formatPosition(pin))}
          />
        </View>
      )}
      <TextField
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint={`${map ? 'Tap the map, or paste' : 'Paste'} them from a map app.`}
        autoCorrect={false}
        maxLength={500}
        value={text}
        onChangeText={onChange}
        error={error}
      />
      <Button
        label="Use my location"
        icon="navigate-outline"
        variant="secondary"
        size="small"
        className="self-start"
        onPress={takeFromDevice}
      />
      {notLocated && (
        <Banner message="Your location is not available. Allow it in your device's settings, or enter the coordinates." />
      )}
      {position && !isInCity(position, city) && (
        <Banner
          message={`That is ${formatDistance(distanceKm(city, position), city.country)} from ${city.name}. Check the city, and the minus signs.`}
        />
      )}
    </View>
  );
}
