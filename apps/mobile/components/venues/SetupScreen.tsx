import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VenuePreview } from '@/components/discover/VenuePreview';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useUnsavedWork } from '@/components/ui/useUnsavedWork';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { Checklist } from './Checklist';
import type { Part } from './parts';
import { StatusBanner } from './StatusBanner';
import { SubmitStep } from './SubmitStep';

/** Leads a new venue to "Submit for review", beside the page that guests will see. */
export function SetupScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const [editing, setEditing] = useState<Part | null>(null);
  const { setDirty, leave } = useUnsavedWork();
  const close = (): void => setEditing(null);

  return (
    <OpsScreen title="Get published">
      <View className="gap-8 wide:flex-row wide:items-start">
        <View className="gap-5 wide:max-w-3xl wide:flex-1">
          <StatusBanner venue={venue} />
          <Checklist venue={venue} onEdit={setEditing} />
          <SubmitStep venue={venue} />
        </View>
        <Section title="As guests will see it" className="wide:w-[44%] wide:max-w-[420px]">
          <VenuePreview venue={venue} />
        </Section>
      </View>
      {editing && (
        <Sheet open title={editing.label} onClose={() => leave(close)}>
          <editing.Editor onDirtyChange={setDirty} onSaved={close} />
        </Sheet>
      )}
    </OpsScreen>
  );
}
