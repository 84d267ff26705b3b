import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;

/** The limit for titles, which start large, and for the header, which does not scroll. */
export const REDUCED_MAX_FONT_SCALE = 1.5;

/** The default `maxFontSizeMultiplier` of each Text below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);
