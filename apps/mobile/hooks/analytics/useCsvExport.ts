import type { Range } from '@banquette/core/analytics/schema';
import type { CallInput, CallOutput } from '@banquette/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCaller } from '@/hooks/shared/useCall';
import { toAppError, type AppError } from '@/lib/api/errors';
import { shareFile } from '@/lib/sharing/share-file';

type Kind = CallInput<'exportCsv'>['kind'];

export function useCsvExport(
  venueId: string,
  range: Range,
  onError: (error: AppError) => void,
): UseMutationResult<void, AppError, Kind> {
  const call = useCaller();

  async function exportFile(kind: Kind): Promise<void> {
    let contents = '';
    let from: string | null = range.from;
    while (from) {
      const part: CallOutput<'exportCsv'> = await call('exportCsv', {
        venueId,
        kind,
        from,
        to: range.to,
        withHeader: from === range.from,
      });
      contents += part.csv;
      from = part.next;
    }
    const name = `${kind}-${range.from}-to-${range.to}.csv`;
    await shareFile({ name, mimeType: 'text/csv', contents, encoding: 'utf8' });
  }

  return useMutation({ mutationFn: exportFile, onError: (error) => onError(toAppError(error)) });
}
