import { create } from 'zustand';
import type { PaymentPrompt, PaymentSheet } from '@/lib/services/payment-sheet';

export interface SheetStep {
  kind: 'card' | 'bank';
  prompt: PaymentPrompt;
  finish: (token: string | null) => void;
}

/** What `TestPaymentSheet` is showing. */
export const useSheetStep = create<{ step: SheetStep | null }>(() => ({ step: null }));

function show(kind: SheetStep['kind'], prompt: PaymentPrompt): Promise<string | null> {
  useSheetStep.getState().step?.finish(null);
  return new Promise((resolve) => {
    function finish(token: string | null): void {
      useSheetStep.setState({ step: null });
      resolve(token);
    }
    useSheetStep.setState({ step: { kind, prompt, finish } });
  });
}

export const testPaymentSheet: PaymentSheet = {
  collect: (prompt) => show('card', prompt),
  completeAction: (prompt) => show('bank', prompt),
};
