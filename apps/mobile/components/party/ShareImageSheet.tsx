import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { shareFile } from '@/lib/sharing/share-file';
import { ShareCard } from './ShareCard';
import type { BookingSheetProps } from './types';

export function ShareImageSheet({ reservation, onClose }: BookingSheetProps): ReactElement {
  const card = useRef<View>(null);

  async function share(): Promise<void> {
    try {
      // In a browser it brings a whole renderer along, so it loads when it is needed.
      const { captureRef } = await import('react-native-view-shot');
      const contents = await captureRef(card, { format: 'png', result: 'base64' });
      await shareFile({
        name: `banquette-${reservation.date}.png`,
        mimeType: 'image/png',
        contents,
        encoding: 'base64',
      });
    } catch {
      toast.error('The image could not be shared. Try again.');
    }
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title="Share your night"
      footer={<Button label="Share image" icon="share-outline" onPress={share} />}
    >
      <View className="self-center overflow-hidden rounded-card">
        <ShareCard ref={card} reservation={reservation} />
      </View>
      <Text variant="caption" className="text-center">
        Your door code and the prices are not on it.
      </Text>
    </Sheet>
  );
}
