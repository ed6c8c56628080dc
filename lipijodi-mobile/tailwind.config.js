const defaultTheme = require('tailwindcss/defaultTheme');
const plugin = require('tailwindcss/plugin');

const { PALETTE } = require('./src/lib/palette');

const kebabCase = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const channels = (hex) => hex.match(/\w\w/g).map((byte) => parseInt(byte, 16));
const variables = (colors) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [`--${kebabCase(name)}`, channels(hex).join(' ')]),
  );
const tokens = Object.keys(PALETTE.light).map(kebabCase);

// A phone's text size setting enlarges text alone. In pixels, a browser's does the same.
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

// Each of these declares CSS variables on every element, which slows style recalculation.
const UNUSED_CORE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // 'media' throws on the dev server. The variables below follow the system either way.
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_CORE_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(tokens.map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])),
    },
    spacing: inPixels(defaultTheme.spacing),
    borderRadius: { ...inPixels(defaultTheme.borderRadius), card: '20px' },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTE.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTE.dark) },
      }),
    ),
  ],
};
