import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts } from '../design/tokens';
import { mapColors } from './look';

/** Android clips a marker to its first size, so every face fits one fixed square. */
export const PIN_SIZE = 48;

interface PinFaceProps {
  /** How many venues a cluster stands for. */
  count?: number;
  selected?: boolean;
}

export function PinFace({ count, selected = false }: PinFaceProps): ReactElement {
  const large = selected || count !== undefined;
  return (
    <View collapsable={false} style={[styles.frame, large && styles.halo]}>
      <View style={[styles.disc, large && styles.large, selected && styles.selected]}>
        {count === undefined ? (
          <Ionicons name="wine" size={selected ? 19 : 15} color={colors.onAccent} />
        ) : (
          <Text allowFontScaling={false} style={styles.count}>
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

const round = { alignItems: 'center', justifyContent: 'center', borderRadius: PIN_SIZE / 2 } as const;

const styles = StyleSheet.create({
  frame: { ...round, width: PIN_SIZE, height: PIN_SIZE },
  halo: { backgroundColor: mapColors.halo },
  disc: {
    ...round,
    width: 32,
    height: 32,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accentLight,
  },
  large: { width: 36, height: 36, borderWidth: 0 },
  selected: { backgroundColor: colors.ink },
  count: { color: colors.onAccent, fontFamily: fonts.extrabold, fontSize: 13 },
});
