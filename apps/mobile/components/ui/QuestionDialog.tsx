import { reasonSchema } from '@banquette/core/contract/fields';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { DialogCard } from './DialogCard';
import { TextField } from './form/TextField';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

/** Shows what `confirm` or `askReason` is waiting on. */
export function QuestionDialog(): ReactElement | null {
  const { question, typed, error } = useQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = 'Not now', danger, reasonLabel, answer } = question;
  const decline = (): void => answer(null);

  function agree(): void {
    if (!reasonLabel) return answer('');
    const reason = reasonSchema.safeParse(typed);
    if (reason.success) answer(reason.data);
    else useQuestion.setState({ error: reason.error.issues[0]?.message });
  }

  return (
    <ModalFrame label={title} onClose={decline}>
      <DialogCard
        title={title}
        onClose={decline}
        footer={
          <>
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={agree} />
            <Button label={cancelLabel} variant="secondary" onPress={decline} />
          </>
        }
      >
        {!!message && <Text tone="muted">{message}</Text>}
        {!!reasonLabel && (
          <TextField
            label={reasonLabel}
            placeholder={question.placeholder}
            value={typed}
            error={error}
            onChangeText={(text) => useQuestion.setState({ typed: text, error: undefined })}
            onSubmitEditing={agree}
          />
        )}
      </DialogCard>
    </ModalFrame>
  );
}
