import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={label}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} tone={checked ? 'accent' : 'muted'} />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
