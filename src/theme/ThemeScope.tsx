import { vars } from 'nativewind';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { useColors } from './ColorSchemeContext';

/** Defines the colour variables behind the Tailwind classes, at the root and inside each modal. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colors = useColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
