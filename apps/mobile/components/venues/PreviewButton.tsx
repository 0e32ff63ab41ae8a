import type { Venue } from '@banquette/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VenuePreview } from '@/components/discover/VenuePreview';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';

export function PreviewButton({ venue }: { venue: Venue }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <IconButton icon="eye-outline" label="Preview as a guest" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="As guests see it">
        <VenuePreview venue={venue} />
      </Sheet>
    </View>
  );
}
