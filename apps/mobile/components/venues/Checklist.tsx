import { formatCount } from '@banquette/core/shared/format';
import type { Venue } from '@banquette/core/venues/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { PARTS, type Part } from './parts';

interface Step {
  label: string;
  icon: IconName;
  /** What has been done, or false. */
  done: string | false;
  toDo: string;
  onPress: () => void;
}

function rowOf({ label, icon, done, toDo, onPress }: Step): ReactElement {
  const leading = done ? <IconTile icon="checkmark" tone="success" /> : <IconTile icon={icon} tone="muted" />;
  return (
    <Row
      key={label}
      leading={leading}
      label={label}
      hint={done || toDo}
      value={done ? 'Done' : undefined}
      onPress={onPress}
    />
  );
}

export function Checklist({ venue, onEdit }: { venue: Venue; onEdit: (part: Part) => void }): ReactElement {
  const { hours, tableCount, photos, menuCategories } = venue;
  const editing = (part: Part): Omit<Step, 'done' | 'toDo'> => ({
    label: part.label,
    icon: part.icon,
    onPress: () => onEdit(part),
  });

  const needed: Step[] = [
    { ...editing(PARTS.profile), done: venue.address, toDo: 'Name it and place it' },
    {
      ...editing(PARTS.hours),
      done: hours.length > 0 && `${formatCount(hours.length, 'night')} a week`,
      toDo: 'Choose the nights you open',
    },
    {
      label: 'Tables',
      icon: 'grid-outline',
      done: tableCount > 0 && formatCount(tableCount, 'table'),
      toDo: 'Draw at least one on the floorplan',
      onPress: () => router.push(`/ops/${venue.id}/floorplan`),
    },
  ];
  const advised: Step[] = [
    {
      ...editing(PARTS.photos),
      done: photos.length > 0 && formatCount(photos.length, 'photo'),
      toDo: 'The first thing guests see',
    },
    {
      label: 'Bottle menu',
      icon: 'wine-outline',
      done: menuCategories.length > 0 && menuCategories.slice(0, 3).join(', '),
      toDo: 'Show what a minimum spend buys',
      onPress: () => router.push(`/ops/${venue.id}/menu`),
    },
  ];
  const steps = [...needed, ...advised];
  const doneCount = steps.filter(({ done }) => done).length;

  return (
    <View className="gap-5">
      <Section title="Your checklist" detail={`${doneCount} of ${steps.length} done`}>
        <ProgressBar label="Checklist" value={doneCount / steps.length} />
      </Section>
      <RowGroup title="Needed">{needed.map(rowOf)}</RowGroup>
      <RowGroup title="Advised">{advised.map(rowOf)}</RowGroup>
    </View>
  );
}
