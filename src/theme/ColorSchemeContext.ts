import { createContext, useContext } from 'react';
import { type ColorScheme, getPalette, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take a colour value, such as icons and SVG. Views use classes instead. */
export function useColors(): Palette {
  return getPalette(useContext(ColorSchemeContext));
}
