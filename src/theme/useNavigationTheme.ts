import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useContext } from 'react';
import { ColorSchemeContext, useColors } from './ColorSchemeContext';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useContext(ColorSchemeContext) === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
