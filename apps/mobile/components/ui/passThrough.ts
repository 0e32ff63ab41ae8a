import { StyleSheet, type ViewStyle } from 'react-native';

const boxNone: ViewStyle = { pointerEvents: 'box-none' };
const sheet = StyleSheet.create({ boxNone });

/** For a view that places its children and lets other touches by. A browser needs it from a style sheet. */
export const passThrough = sheet.boxNone;
