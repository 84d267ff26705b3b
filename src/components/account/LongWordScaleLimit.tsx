import { type PropsWithChildren, useContext } from 'react';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { hasLongWord } from '../../utils/lineBreaks';

/** Stops the text below it at 150% when `text` has a word that would break at 200%. */
export function LongWordScaleLimit({ text, children }: PropsWithChildren<{ text: string }>) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaxFontScaleContext value={hasLongWord(text) ? REDUCED_MAX_FONT_SCALE : maxFontScale}>
      {children}
    </MaxFontScaleContext>
  );
}
