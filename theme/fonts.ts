/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  display: 'Fraunces-Bold',
  body: 'PlusJakartaSans-Regular',
  'body-semibold': 'PlusJakartaSans-SemiBold',
  'body-bold': 'PlusJakartaSans-Bold',
};
