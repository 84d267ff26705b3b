const palettes = require('./src/theme/palettes.json');

// ThemeScope sets the variables, so one class such as `bg-surface` serves both colour schemes.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent', scrim: 'rgba(0, 0, 0, 0.5)' },
    extend: { borderRadius: { hero: '22px', card: '16px', control: '14px' } },
  },
};
