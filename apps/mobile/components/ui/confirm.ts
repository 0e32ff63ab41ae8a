import { create } from 'zustand';
import { haptics } from '@/lib/design/haptics';

interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, as in "Cancel booking". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface ReasonOptions extends ConfirmOptions {
  reasonLabel?: string;
  placeholder?: string;
}

interface Question extends ReasonOptions {
  /** Takes the reason (empty where none was asked for), or null for no. */
  answer: (reason: string | null) => void;
}

interface QuestionState {
  question: Question | null;
  typed: string;
  error?: string;
}

export const useQuestion = create<QuestionState>(() => ({ question: null, typed: '' }));

function ask(options: ReasonOptions): Promise<string | null> {
  useQuestion.getState().question?.answer(null);
  if (options.danger) haptics.warning();
  return new Promise((resolve) => {
    function answer(reason: string | null): void {
      useQuestion.setState({ question: null });
      resolve(reason);
    }
    useQuestion.setState({ question: { ...options, answer }, typed: '', error: undefined });
  });
}

export async function confirm(options: ConfirmOptions): Promise<boolean> {
  return (await ask(options)) !== null;
}

/** Resolves to the reason given, or to null if the person backs out. */
export function askReason(options: ReasonOptions): Promise<string | null> {
  return ask({ ...options, reasonLabel: options.reasonLabel ?? 'Reason' });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}
