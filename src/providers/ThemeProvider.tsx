import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { ColorSchemeContext } from '../theme/ColorSchemeContext';
import { ThemeScope } from '../theme/ThemeScope';
import { useServices } from './ServicesContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useStore(useServices().preferencesStore, (state) => state.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  // Makes the keyboard and the native pickers follow the choice too.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
