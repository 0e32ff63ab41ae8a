import type { Report } from '@banquette/core/analytics/report';
import type { Range } from '@banquette/core/analytics/schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallQuery } from '@/hooks/shared/useCallQuery';

/** Read afresh whenever the screen opens or comes back, since tonight's figures keep moving. */
export function useReport(venueId: string, range: Range): UseQueryResult<Report> {
  return useCallQuery('getAnalytics', { venueId, ...range }, { staleTime: 0 });
}
