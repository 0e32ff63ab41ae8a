import { StyleSheet } from 'react-native';

/** For a view that only places its children, and lets other touches by. A browser needs it from a style sheet. */
export const { passThrough } = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
