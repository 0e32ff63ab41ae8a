import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { Action } from './types';

export interface SheetAction extends Action {
  icon?: IconName;
  hint?: string;
  danger?: boolean;
}

interface ActionSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** Closes itself as an action is chosen. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {actions.map(({ onPress, ...row }) => (
          <Row
            key={row.label}
            {...row}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
