import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/lib/design/tokens';

interface TermProps {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
}

/** One thing that a guest agrees to by paying. */
export function Term({ icon, title, detail, tone = 'muted' }: TermProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-1">
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}
