import { showCode } from '@banquette/core/shared/codes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';

/** A door code fits the smallest QR symbol. Whole points for each module keep its edges sharp. */
const MODULE = 7;
const SYMBOL = 21 * MODULE;
const MARGIN = 4 * MODULE;
const PLATE = { width: SYMBOL + 2 * MARGIN, height: SYMBOL + 2 * MARGIN };

interface CodePlateProps {
  /** Undefined while it is loading. */
  code: string | undefined;
  caption?: string;
}

/** What the door scans, with the same code below it for typing. */
export function CodePlate({ code, caption }: CodePlateProps): ReactElement {
  return (
    <View className="items-center gap-2.5 px-5 pb-3 pt-4">
      {code ? (
        <View
          accessible
          role="img"
          aria-label="Check-in QR code"
          className="items-center justify-center rounded-[20px] bg-white"
          style={PLATE}
        >
          <QRCode value={code} size={SYMBOL} ecl="Q" />
        </View>
      ) : (
        <Skeleton className="rounded-[20px]" style={PLATE} />
      )}
      <Text selectable variant="strong" tabular className="min-h-[22px] tracking-[3px]">
        {code && showCode(code)}
      </Text>
      {!!caption && (
        <Text variant="caption" className="-mt-1.5 text-center">
          {caption}
        </Text>
      )}
    </View>
  );
}
