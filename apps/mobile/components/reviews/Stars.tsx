import { formatCount } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { haptics } from '@/lib/design/haptics';

export const STARS = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} tone={lit ? 'warning' : 'muted'} />;
}

export function Stars({ value }: { value: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} className="flex-row gap-0.5">
      {STARS.map((star) => (
        <Star key={star} lit={star <= value} size={13} />
      ))}
    </View>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your rating" className="flex-row justify-center">
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          label={formatCount(star, 'star')}
          className="h-12 w-12 items-center justify-center"
          onPress={() => {
            haptics.selection();
            onChange(star);
          }}
        >
          <Star lit={star <= value} size={36} />
        </Touchable>
      ))}
    </View>
  );
}
