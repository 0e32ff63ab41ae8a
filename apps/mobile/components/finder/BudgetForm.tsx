import { centsSchema } from '@banquette/core/contract/fields';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Button } from '@/components/ui/Button';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { useZodForm } from '@/components/ui/form/useZodForm';

const budgetSchema = z.object({ eachCents: centsSchema.nullable() });

interface BudgetFormProps {
  eachCents: number | null;
  currency: string;
  onDone: (eachCents: number | null) => void;
}

export function BudgetForm({ eachCents, currency, onDone }: BudgetFormProps): ReactElement {
  const { control, handleSubmit } = useZodForm(budgetSchema, { eachCents });
  const submit = handleSubmit((budget) => onDone(budget.eachCents));
  return (
    <>
      <FormMoney
        nullable
        control={control}
        name="eachCents"
        label="Most for each person"
        hint="With service and tax. Leave it empty for any price."
        currency={currency}
        onSubmitEditing={() => void submit()}
      />
      <Button label="Show tables" onPress={() => submit()} />
    </>
  );
}
