import { auditEntrySchema, type AuditEntry } from '@banquette/core/audit/schema';
import { useState, type ReactElement } from 'react';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useAuditLog } from '@/hooks/audit/useAuditLog';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { AuditRow } from './AuditRow';
import { TOPICS } from './topics';

export function AuditScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const [shown, setShown] = useState<AuditEntry['topic'] | null>(null);
  const log = useAuditLog(venue.id, shown);

  return (
    <OpsScreen title="Audit log" scroll={false}>
      <ChipRow>
        <Chip label="All" selected={shown === null} onPress={() => setShown(null)} />
        {auditEntrySchema.shape.topic.options.map((topic) => (
          <Chip
            key={topic}
            label={TOPICS[topic].label}
            selected={topic === shown}
            onPress={() => setShown(topic)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={shown}
        query={log}
        gap={8}
        renderItem={(entry) => <AuditRow entry={entry} timeZone={venue.timeZone} />}
        empty={
          <EmptyState
            icon="time-outline"
            title="Nothing recorded yet"
            message="Changes appear here with who made them, when and why."
          />
        }
      />
    </OpsScreen>
  );
}
