import type { TextInputProps } from 'react-native';

/** Keyboard and autofill settings, spread onto a TextField. */
export const inputPresets = {
  email: {
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  currentPassword: {
    secureTextEntry: true,
    autoComplete: 'current-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  newPassword: {
    secureTextEntry: true,
    autoComplete: 'new-password',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  firstName: { autoComplete: 'given-name', autoCapitalize: 'words', autoCorrect: false },
  lastName: { autoComplete: 'family-name', autoCapitalize: 'words', autoCorrect: false },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
} satisfies Record<string, TextInputProps>;
