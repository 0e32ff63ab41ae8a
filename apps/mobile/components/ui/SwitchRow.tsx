import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  hint?: string;
  icon?: IconName;
  className?: string;
}

export function SwitchRow({ hint, icon, className, ...control }: SwitchRowProps): ReactElement {
  return (
    <Row
      label={control.label}
      hint={hint}
      icon={icon}
      className={className}
      trailing={<Switch {...control} />}
    />
  );
}
