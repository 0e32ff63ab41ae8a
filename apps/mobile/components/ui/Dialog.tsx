import type { ReactElement } from 'react';
import { DialogCard, type PanelProps } from './DialogCard';
import { Layer } from './Layer';

export interface DialogProps extends PanelProps {
  open: boolean;
}

export function Dialog({ open, ...panel }: DialogProps): ReactElement | null {
  if (!open) return null;
  return (
    <Layer label={panel.title} onClose={panel.onClose}>
      <DialogCard {...panel} />
    </Layer>
  );
}
