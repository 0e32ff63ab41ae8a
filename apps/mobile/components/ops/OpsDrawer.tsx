import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Drawer } from '@/components/ui/Drawer';
import { IconButton } from '@/components/ui/IconButton';
import { OpsMenu } from './OpsMenu';

/** The side menu of a narrow window, and the button that opens it. */
export function OpsDrawer(): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <View>
      <IconButton icon="menu" label="Open navigation" onPress={() => setOpen(true)} />
      <Drawer open={open} onClose={close} label="Navigation">
        <OpsMenu className="flex-1" onLeave={close} />
      </Drawer>
    </View>
  );
}
