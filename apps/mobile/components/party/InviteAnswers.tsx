import type { InviteState } from '@banquette/core/party/invite';
import type { InvitePreview } from '@banquette/core/party/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import type { CallMutation } from '@/hooks/shared/useCall';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';
import { haptics } from '@/lib/design/haptics';

interface InviteAnswersProps {
  token: string;
  state: InviteState;
  booking: InvitePreview;
  answer: CallMutation<'answerInvite'>;
}

export function InviteAnswers({ token, state, booking, answer }: InviteAnswersProps): ReactElement {
  const signedIn = useUserId() !== null;
  const signIn = useSignIn();

  if (state === 'going')
    return <Button label="Open the booking" onPress={() => router.replace(`/reservation/${booking.id}`)} />;
  if (state !== 'open' && state !== 'declined')
    return <Button label="Book your own table" onPress={() => router.push(`/book/${booking.venueId}`)} />;

  function send(rsvp: 'joined' | 'declined'): void {
    if (signedIn)
      answer.mutate({ inviteToken: token, rsvp }, { onSuccess: haptics.success, onError: haptics.error });
    else signIn();
  }

  const sending = answer.isPending ? answer.variables.rsvp : null;
  return (
    <>
      <FormError error={answer.error} />
      {!signedIn && (
        <Text variant="caption" className="text-center">
          You sign in first, then come straight back here.
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {state === 'open' && (
          <Button
            label="Decline"
            variant="secondary"
            loading={sending === 'declined'}
            disabled={sending === 'joined'}
            onPress={() => send('declined')}
          />
        )}
        <Button
          label="Join"
          className="flex-1"
          loading={sending === 'joined'}
          disabled={sending === 'declined'}
          onPress={() => send('joined')}
        />
      </View>
    </>
  );
}
