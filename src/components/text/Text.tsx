import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { textStyles, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'screenTitle' || variant === 'stepTitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? REDUCED_MAX_FONT_SCALE : maxFontScale}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
