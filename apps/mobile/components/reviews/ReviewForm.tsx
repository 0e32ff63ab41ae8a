import type { Reservation } from '@banquette/core/booking/schema';
import { MAX_REVIEW_LENGTH, opinionSchema, type Opinion, type Review } from '@banquette/core/reviews/schema';
import { formatDate } from '@banquette/core/shared/format';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useBack } from '@/components/ui/useBack';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useSaveReview } from '@/hooks/reviews/useReviews';
import { StarPicker } from './Stars';

const VERDICTS = ['Tap a star', 'Poor', 'Not great', 'Good', 'Great', 'Unforgettable'];

export function ReviewForm({
  reservation,
  review,
}: {
  reservation: Reservation;
  review: Review | null;
}): ReactElement {
  const parent = `/reservation/${reservation.id}`;
  const uri = usePhotoUri();
  const save = useSaveReview(reservation, review !== null);
  const { control, handleSubmit, formState } = useZodForm(opinionSchema, {
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
  });
  const { field: stars, fieldState } = useController({ control, name: 'stars' });
  const length = useWatch({ control, name: 'text' }).trim().length;

  useLeaveGuard(formState.isDirty && !save.isSuccess);
  // Leaves after the render that drops the guard.
  const leave = useEffectEvent(useBack(parent));
  useEffect(() => {
    if (save.isSuccess) leave();
  }, [save.isSuccess]);

  function send(opinion: Opinion | null): void {
    save.mutate(opinion, {
      onSuccess: () => toast.success(opinion ? 'Your review is up.' : 'Your review is deleted.'),
    });
  }

  async function remove(): Promise<void> {
    if (await confirm({ title: 'Delete your review?', confirmLabel: 'Delete', danger: true })) send(null);
  }

  return (
    <Screen
      header={<BarHeader title="Your review" back={parent} />}
      footer={
        <Button
          label={review ? 'Save review' : 'Post review'}
          loading={save.isPending}
          onPress={handleSubmit(send)}
        />
      }
    >
      <Card className="overflow-hidden p-0">
        <Photo scrim="deep" uri={uri(reservation.venue.photoUrl)} className="min-h-36 justify-end p-5">
          <Text variant="eyebrow">{`${formatDate(reservation.date)} · Table ${reservation.tableName}`}</Text>
          <Text variant="heading">{reservation.venue.name}</Text>
        </Photo>
        <View className="items-center gap-1 py-5">
          <Text variant="section">How was your night?</Text>
          <StarPicker value={stars.value} onChange={stars.onChange} />
          <Text variant="detail" tone={fieldState.error ? 'danger' : 'muted'} aria-live="polite">
            {fieldState.error?.message ?? VERDICTS[stars.value]}
          </Text>
        </View>
      </Card>
      <FormText
        multiline
        control={control}
        name="text"
        label="In your words"
        placeholder="The table, the service, the music"
        hint={`${length} of ${MAX_REVIEW_LENGTH}. Reviews are public, and shown under your name.`}
      />
      <FormError error={save.error} />
      {review && <Button variant="danger" size="small" label="Delete review" onPress={() => void remove()} />}
    </Screen>
  );
}
