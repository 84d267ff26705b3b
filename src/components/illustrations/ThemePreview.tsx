import Svg, { Rect } from 'react-native-svg';
import { type ColorScheme, getPalette } from '../../theme/colors';

interface ThemePreviewProps {
  colorScheme: ColorScheme;
  half: 'left' | 'right';
}

/** One half of a miniature screen, so that the system option can show both schemes. */
export function ThemePreview({ colorScheme, half }: ThemePreviewProps) {
  const palette = getPalette(colorScheme);
  return (
    <Svg width={36} height={80} viewBox={`${half === 'left' ? 0 : 36} 0 36 80`}>
      <Rect width={72} height={80} fill={palette.background} />
      <Rect x={8} y={9} width={24} height={5} rx={2.5} fill={palette.text} />
      <Rect x={8} y={19} width={56} height={22} rx={6} fill={palette.hero} />
      <Rect x={8} y={45} width={56} height={14} rx={5} fill={palette.surface} />
      <Rect x={8} y={64} width={56} height={9} rx={4} fill={palette.primary} />
    </Svg>
  );
}
