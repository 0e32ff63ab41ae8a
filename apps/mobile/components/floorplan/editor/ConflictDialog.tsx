import { reasons } from '@banquette/core/contract';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';

interface ConflictDialogProps {
  merge: () => void;
  discard: () => void;
  onClose: () => void;
}

export function ConflictDialog({ merge, discard, onClose }: ConflictDialogProps): ReactElement {
  return (
    <Dialog
      open
      title="The floorplan has changed"
      onClose={onClose}
      footer={
        <>
          <Button label="Add my changes to theirs" onPress={merge} />
          <Button label="Discard my changes" variant="danger" onPress={discard} />
        </>
      }
    >
      <Text tone="muted">{`${reasons['floorplan-changed']} Combine the two, check the result, then save again.`}</Text>
    </Dialog>
  );
}
