import { StyleSheet } from 'react-native';

export const GUTTER = 20;
export const ROW_HEIGHT = 72;
export const CARD_RADIUS = 20;
export const FIELD_RADIUS = 14;
export const MAX_CONTENT_WIDTH = 672;

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  centeredColumn: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  restingShadow: { boxShadow: '0 2px 10px rgba(38, 27, 18, 0.07)' },
  raisedShadow: { boxShadow: '0 6px 18px rgba(38, 27, 18, 0.24)' },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
