import { formatRating } from '@banquette/core/reviews/rating';
import { formatCount } from '@banquette/core/shared/format';
import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { STARS, Stars } from './Stars';

export function RatingSpread({ venue }: { venue: Venue }): ReactElement {
  const total = formatCount(venue.ratingCount, 'review');
  return (
    <Card className="flex-row items-center gap-5">
      <View
        accessible
        role="group"
        aria-label={`Rated ${formatRating(venue)} in ${total}`}
        className="items-center gap-1"
      >
        <Text variant="poster" tabular>
          {formatRating(venue)}
        </Text>
        <Stars value={Math.round(venue.ratingAvg)} />
        <Text variant="caption">{total}</Text>
      </View>
      <View className="flex-1 flex-col-reverse gap-1">
        {STARS.map((stars) => {
          const count = venue.ratingSpread[stars - 1] ?? 0;
          return (
            <View key={stars} className="flex-row items-center gap-2">
              <Text variant="caption" tabular>
                {stars}
              </Text>
              <View className="flex-1">
                <ProgressBar
                  tone="warning"
                  label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
                  value={count / venue.ratingCount}
                />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
