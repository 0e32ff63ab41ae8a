import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { LineItem } from '@/components/ui/LineItem';
import { Text } from '@/components/ui/Text';
import type { SheetStep } from './test-payment-sheet';

/** What a bank shows for 3-D Secure. */
export function BankApproval({ prompt, finish }: SheetStep): ReactElement {
  return (
    <Dialog
      open
      onClose={() => finish(null)}
      eyebrow="Test bank"
      title="Is this you?"
      footer={
        <>
          <Button label="Approve" icon="shield-checkmark" onPress={() => finish('test_action_done')} />
          <Button label="Refuse" variant="secondary" onPress={() => finish('test_declined')} />
        </>
      }
    >
      <Text tone="muted">Your bank needs you to approve this payment.</Text>
      <Card glass className="gap-2 rounded-input">
        <LineItem label="To" value={prompt.merchant} />
        <LineItem label="Amount" value={formatMoneyExact(prompt.amountCents, prompt.currency)} />
      </Card>
    </Dialog>
  );
}
