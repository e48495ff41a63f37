import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

/** Five columns of figures leave no room for text to grow further. */
export const DENSE_TEXT = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
  adjustsFontSizeToFit: true,
};

export const ROW_HEIGHT = 50;
export const MARKER_HEIGHT = 28;

/** The columns that the headings and the rows share. */
export const columns = StyleSheet.create({
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  figure: { flex: 1, minWidth: 0, alignItems: 'center' },
  strike: { width: 62, alignItems: 'center', justifyContent: 'center' },
  inTheMoney: { backgroundColor: `${colors.lavender}99` },
  moneyBar: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.mauve },
});
