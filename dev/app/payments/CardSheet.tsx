import { formatMoneyExact } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Divider } from '@/components/ui/Divider';
import { TextField } from '@/components/ui/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { digitsOf, GOOD_CARD, inGroups, TEST_CARDS } from './test-cards';
import type { SheetStep } from './test-payment-sheet';

export function CardSheet({ prompt, finish }: SheetStep): ReactElement {
  const [number, setNumber] = useState(GOOD_CARD.number);
  const [expiry, setExpiry] = useState('1234');
  const [cvc, setCvc] = useState('123');
  const [tried, setTried] = useState(false);

  const card = TEST_CARDS.find((each) => each.number === number);
  const expiryIsRight = /^(0[1-9]|1[0-2])\d\d$/.test(expiry);
  const cvcIsRight = cvc.length === 3;

  function submit(): void {
    setTried(true);
    if (card && expiryIsRight && cvcIsRight) finish(card.token);
  }

  return (
    <Sheet
      open
      onClose={() => finish(null)}
      eyebrow={prompt.merchant}
      title="Payment"
      right={<Tag label="Test mode" tone="warning" />}
      footer={
        <Button
          label={`Pay ${formatMoneyExact(prompt.amountCents, prompt.currency)} by card`}
          icon="lock-closed"
          onPress={submit}
        />
      }
    >
      <Touchable
        label="Pay with wallet"
        onPress={() => finish(GOOD_CARD.token)}
        className="min-h-12 flex-row items-center justify-center gap-2 rounded-pill bg-white"
      >
        <Icon name="wallet" tone="onAccent" />
        <Text variant="strong" tone="onAccent">
          Pay with wallet
        </Text>
      </Touchable>
      <View className="flex-row items-center gap-3">
        <Divider className="flex-1" />
        <Text variant="caption">or by card</Text>
        <Divider className="flex-1" />
      </View>
      <TextField
        label="Card number"
        inputMode="numeric"
        autoComplete="off"
        prefix={<Icon name="card-outline" tone="muted" />}
        value={inGroups(number, 4, ' ')}
        onChangeText={(typed) => setNumber(digitsOf(typed, 16))}
        error={tried && !card ? 'Only the test cards below work here.' : undefined}
      />
      <View className="flex-row gap-3">
        <TextField
          label="Expiry"
          placeholder="MM / YY"
          inputMode="numeric"
          autoComplete="off"
          className="flex-1"
          value={inGroups(expiry, 2, ' / ')}
          onChangeText={(typed) => setExpiry(digitsOf(typed, 4))}
          error={tried && !expiryIsRight ? 'Enter the month and year.' : undefined}
        />
        <TextField
          label="CVC"
          inputMode="numeric"
          autoComplete="off"
          className="flex-1"
          value={cvc}
          onChangeText={(typed) => setCvc(digitsOf(typed, 3))}
          error={tried && !cvcIsRight ? 'Enter three digits.' : undefined}
        />
      </View>
      <View className="gap-2">
        <Text variant="eyebrow" tone="muted">
          Test cards
        </Text>
        <ChipRow wrap>
          {TEST_CARDS.map((each) => (
            <Chip
              key={each.token}
              label={each.label}
              selected={each === card}
              onPress={() => setNumber(each.number)}
            />
          ))}
        </ChipRow>
      </View>
    </Sheet>
  );
}
