import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useReports } from '@/hooks/moderation/useReports';
import { ReportCard } from './ReportCard';

export function ReportQueue(): ReactElement {
  return (
    <PagedList
      query={useReports()}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No reports"
          message="What guests report waits here."
        />
      }
    />
  );
}
