import { cleanCode, CODE_LENGTH, isCode } from '@banquette/core/shared/codes';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import type { Door } from '@/hooks/door/useCheckIn';

export function CodeEntry({ door }: { door: Door }): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const code = cleanCode(typed);

  // A code that the server knew is done with. Any other stays, to be corrected or sent again.
  const { answer } = door;
  if (typed !== '' && answer?.code === code && answer.bearer && !answer.caveat) setTyped('');

  function submit(): void {
    if (!isCode(code)) return setError(`A code has ${CODE_LENGTH} letters and digits, and no 0, O, 1 or I.`);
    Keyboard.dismiss();
    door.checkIn(code);
  }

  return (
    <View className="w-full max-w-column flex-row items-start gap-2 self-center">
      <TextField
        label="Check-in code"
        hideLabel
        placeholder="Type a code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        maxLength={40}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        className="flex-1"
      />
      <Button label="Check in" loading={door.pendingCode === code} onPress={submit} className="mt-px" />
    </View>
  );
}
