import { createContext } from 'react';

/** The limit for titles, which start large, and for bars that do not scroll with the content. */
export const REDUCED_MAX_FONT_SCALE = 1.5;

/** The default `maxFontSizeMultiplier` of each Text below the provider. */
export const MaxFontScaleContext = createContext(2);
