import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useColors } from '../../theme/ColorSchemeContext';
import { MAX_FONT_SCALE } from '../../theme/MaxFontScaleContext';
import { fontFamilies } from '../../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input with no frame. Its container shows the focus. */
export function TextInput({ style, ...props }: TextInputProps) {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        {
          fontFamily: fontFamilies.medium,
          fontSize: 16,
          color: colors.text,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
      {...props}
    />
  );
}
