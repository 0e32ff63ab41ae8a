import type { Report } from '@banquette/core/analytics/report';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tile, TileRow } from '@/components/ui/Tile';
import { useRange } from '@/hooks/analytics/useRange';
import { useReport } from '@/hooks/analytics/useReport';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { Breakdowns } from './Breakdowns';
import { ExportButton } from './ExportButton';
import { describeChange, formatFigure, METRIC_ROWS } from './metrics';
import { RangePicker } from './RangePicker';
import { TrendCard } from './TrendCard';

const SKELETON = (
  <View accessible role="progressbar" aria-label="Loading" className="gap-4">
    <Skeleton className="h-[104px] rounded-input" />
    <Skeleton className="h-[104px] rounded-input" />
    <Skeleton className="h-[420px] rounded-card" />
  </View>
);

function ReportView({ report, currency }: { report: Report; currency: string }): ReactElement {
  return (
    <View className="gap-3 wide:gap-4">
      {METRIC_ROWS.map((metrics, row) => (
        <TileRow key={row}>
          {metrics.map((metric) => (
            <Tile
              key={metric.key}
              label={metric.label}
              value={formatFigure(report.now[metric.key], metric, currency)}
              {...describeChange(report, metric, currency)}
            />
          ))}
        </TileRow>
      ))}
      <TrendCard report={report} currency={currency} />
      <Breakdowns report={report} currency={currency} />
    </View>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const choice = useRange(venue);
  const query = useReport(venue.id, choice.range);

  return (
    <OpsScreen title="Analytics" right={<ExportButton venueId={venue.id} range={choice.range} />}>
      <RangePicker {...choice} />
      {query.isRefetchError && (
        <Banner
          title="These figures may be out of date"
          message={query.error.message}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {(report) => <ReportView report={report} currency={venue.currency} />}
      </QueryView>
    </OpsScreen>
  );
}
