import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useUnsavedWork } from '@/components/ui/useUnsavedWork';
import { useWide } from '@/components/ui/useWide';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { PreviewButton } from './PreviewButton';
import { PARTS, type Part } from './parts';
import { StatusBanner } from './StatusBanner';

export function SettingsScreen(): ReactElement {
  const wide = useWide();
  const { venue } = useOpsVenue();
  const { part: wanted } = useLocalSearchParams<{ part?: string }>();
  const { setDirty, leave } = useUnsavedWork();

  // A closed venue has nothing left to edit.
  const first: Part = venue.status === 'closed' ? PARTS.payouts : PARTS.profile;
  const parts = Object.entries<Part>(PARTS).filter(([, part]) => venue.status !== 'closed' || part === first);
  const shown = parts.find(([name]) => name === wanted)?.[1] ?? first;
  const choices = parts.map(([name, part]) => ({
    ...part,
    selected: part === shown,
    onPress: () => part !== shown && leave(() => router.setParams({ part: name })),
  }));

  return (
    <OpsScreen
      title={wide ? 'Venue settings' : 'Settings'}
      right={<PreviewButton venue={venue} />}
      scroll={false}
    >
      {!wide && (
        <ChipRow>
          {choices.map(({ label, selected, onPress }) => (
            <Chip key={label} label={label} selected={selected} onPress={onPress} />
          ))}
        </ChipRow>
      )}
      <View className="flex-1 flex-row gap-4">
        {wide && (
          <ScrollView className="w-[264px] shrink-0 grow-0">
            <RowGroup>
              {choices.map(({ label, hint, icon, selected, onPress }) => (
                <Row
                  key={label}
                  label={label}
                  hint={hint}
                  icon={icon}
                  selected={selected}
                  onPress={onPress}
                />
              ))}
            </RowGroup>
          </ScrollView>
        )}
        <ScrollView
          key={shown.label}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="pb-12"
        >
          <View className="max-w-3xl gap-4 border-hairline wide:rounded-card wide:border wide:bg-surface wide:p-6">
            {wide && <Text variant="eyebrow">{shown.label}</Text>}
            <StatusBanner venue={venue} />
            <shown.Editor onDirtyChange={setDirty} />
          </View>
        </ScrollView>
      </View>
    </OpsScreen>
  );
}
