export const lightPalette = {
  page: '#FBF6EC',
  card: '#FFFDF9',
  well: '#F1E8D8',
  divider: '#E4D8C4',
  outline: '#8C7B67',
  strong: '#261B12',
  plain: '#4A3B2E',
  muted: '#6C5C4C',
  brand: '#9A4E0E',
  'brand-tint': '#FBE9D2',
  success: '#3F6638',
  'success-tint': '#E5EFDC',
  warning: '#775A00',
  'warning-tint': '#FAF0C6',
  danger: '#AC2636',
  'danger-tint': '#FBE4E2',
  inverse: '#FFFDF9',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

export const darkPalette: Palette = {
  page: '#191410',
  card: '#251E18',
  well: '#322920',
  divider: '#43382D',
  outline: '#917F6B',
  strong: '#F7EEE0',
  plain: '#DFD1BE',
  muted: '#B5A48F',
  brand: '#EDA75C',
  'brand-tint': '#3F2A14',
  success: '#A0C78F',
  'success-tint': '#232F1D',
  warning: '#E6C963',
  'warning-tint': '#372E10',
  danger: '#F79A9C',
  'danger-tint': '#43201F',
  inverse: '#1E150C',
};
