import { ROLE_NAMES, ROLES } from '@banquette/core/staff/roles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { ROLE_LOOKS } from './roleLooks';

export function RoleGuide(): ReactElement {
  return (
    <Section title="Who can do what" className="gap-5 p-5">
      {ROLES.map((role) => (
        <View key={role} className="gap-1.5">
          <Tag label={ROLE_NAMES[role]} tone={ROLE_LOOKS[role].tone} />
          <Text>{ROLE_LOOKS[role].access}</Text>
        </View>
      ))}
      <Text variant="caption">Choose someone to change their role or remove them.</Text>
    </Section>
  );
}
