import { targetPath, type Report, type ReportTarget } from '@banquette/core/moderation/schema';
import { useQueryClient } from '@tanstack/react-query';
import { useCall, type CallMutation } from '@/hooks/shared/useCall';
import { useLiveDoc } from '@/hooks/shared/useLive';
import { usePagedQuery } from '@/hooks/shared/usePagedQuery';
import type { Paged } from '@/hooks/shared/usePages';
import { useDb } from '@/hooks/shared/useServices';
import { openReports } from '@/lib/api/moderation';
import { docOf } from '@/lib/api/refs';

/** The words of a review, a profile or a venue. */
type Words = Partial<Record<'authorName' | 'displayName' | 'name' | 'text' | 'description', string | null>>;

export function useReports(): Paged<Report> {
  return usePagedQuery(['reports'], openReports(useDb()), { staleTime: 0 });
}

/** Undefined while it loads, and null once it has been removed. */
export function useReported(target: ReportTarget): { title: string; text: string } | null | undefined {
  const { data } = useLiveDoc(docOf<Words>(useDb(), targetPath(target)));
  if (!data) return data;
  return {
    title: data.name ?? data.displayName ?? data.authorName ?? 'A guest',
    text: data.text ?? data.description ?? '',
  };
}

export function useResolveReport(): CallMutation<'resolveReport'> {
  const queryClient = useQueryClient();
  return useCall('resolveReport', {
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'] }),
  });
}
