import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { useCamera } from '@/hooks/door/useCamera';
import { colors } from '@/lib/design/tokens';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

const BRACKETS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface ViewfinderProps {
  onCode: (code: string) => void;
  checking: boolean;
}

export function Viewfinder({ onCode, checking }: ViewfinderProps): ReactElement {
  const { status, fail, retry } = useCamera();
  const focused = useIsFocused();
  const [torch, setTorch] = useState(false);

  if (status === 'denied' || status === 'failed') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={status === 'denied' ? 'The camera is off' : 'The camera did not start'}
        message="Type the code that is shown under the guest's QR code."
        action={{ label: status === 'denied' ? 'Allow the camera' : 'Try again', onPress: retry }}
        className="card shrink overflow-hidden rounded-hero"
      />
    );
  }

  return (
    <View className="flex-1 items-center justify-center gap-6 overflow-hidden rounded-hero border border-hairline bg-black p-5">
      {status === 'ready' && focused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={fail}
        />
      )}
      <View className="size-60 shrink items-center justify-center wide:size-80">
        {BRACKETS.map((corner) => (
          <View key={corner} className={`absolute size-12 border-accent ${corner}`} />
        ))}
        {(checking || status === 'starting') && (
          <ActivityIndicator
            aria-label={checking ? 'Checking' : 'Starting the camera'}
            size="large"
            color={colors.accent}
          />
        )}
      </View>
      <Tag tone="photo" label="Point at the QR code" />
      <IconButton
        icon={torch ? 'flashlight' : 'flashlight-outline'}
        label={torch ? 'Turn the torch off' : 'Turn the torch on'}
        variant={torch ? 'primary' : 'photo'}
        size="large"
        className="absolute right-4 top-4"
        onPress={() => setTorch(!torch)}
      />
    </View>
  );
}
