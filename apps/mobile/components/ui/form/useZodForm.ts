import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Words for the rules that give no message of their own. */
const plainMessage: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'too_small')
    return issue.origin === 'string' ? 'Fill this in.' : `Use at least ${issue.minimum}.`;
  if (issue.code === 'too_big')
    return `Use at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}.`;
  return issue.input ? 'Check this value.' : 'Fill this in.';
};

/** A form that is checked by the same schema as the call that it feeds. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: plainMessage }),
    defaultValues,
  });
}
