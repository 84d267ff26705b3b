import type { ComponentProps } from 'react';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MAX_FONT_SCALE, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { hasLongWord } from '../../utils/lineBreaks';
import { Text } from '../text/Text';

interface DetailsTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  /** Null entries are omitted. */
  details: (string | null)[];
  /** Starts each detail on a new line at any text size. */
  isStacked?: boolean;
}

/** With large text, each detail starts a line, so that a name or a date does not wrap midway. */
export function DetailsText({ details, isStacked = false, ...props }: DetailsTextProps) {
  const isLargeText = useIsLargeText();
  const text = details.filter(Boolean).join(isStacked || isLargeText ? '\n' : ' · ');
  return (
    <Text
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={hasLongWord(text) ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
    >
      {text}
    </Text>
  );
}
