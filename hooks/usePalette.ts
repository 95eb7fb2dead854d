import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from '../theme/palette';

/** Colour values for props that take no class name, such as icon and chart colours. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}
