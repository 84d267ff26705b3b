import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorName = keyof Palette;

/** A colour that has a matching `…Tint` background. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'blue' | 'violet' | 'pink' | 'amber';

const STUDENT_TONES = ['violet', 'blue', 'pink', 'amber', 'primary', 'success'] as const;

export function getPalette(colorScheme: ColorScheme): Palette {
  return palettes[colorScheme];
}

export function getStudentTone(colorIndex: number): Tone {
  return STUDENT_TONES[colorIndex % STUDENT_TONES.length] ?? 'primary';
}
