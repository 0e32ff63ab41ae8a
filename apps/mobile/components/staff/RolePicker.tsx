import { ROLE_NAMES, ROLES, type Role } from '@banquette/core/staff/roles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Field } from '@/components/ui/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ROLE_LOOKS } from './roleLooks';

export function RolePicker({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement {
  return (
    <Field label="Role">
      <View role="radiogroup" aria-label="Role" className="gap-2">
        {ROLES.map((role) => (
          <Touchable
            key={role}
            role="radio"
            label={`${ROLE_NAMES[role]}: ${ROLE_LOOKS[role].access}`}
            aria-checked={role === value}
            onPress={() => onChange(role)}
            className={cx(
              'flex-row items-center gap-3 rounded-input border px-4 py-3',
              role === value ? 'border-accent bg-accent/10' : 'border-hairline bg-glass',
            )}
          >
            <View className="flex-1">
              <Text variant="label">{ROLE_NAMES[role]}</Text>
              <Text variant="caption">{ROLE_LOOKS[role].access}</Text>
            </View>
            <Icon
              name={role === value ? 'radio-button-on' : 'radio-button-off'}
              tone={role === value ? 'accent' : 'muted'}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
