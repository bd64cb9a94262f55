const path = require('node:path');

const { colors, fonts, radii } = require('./src/lib/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: {
    // Each weight is a font family of its own, so `font-semibold` selects a family.
    fontWeight: false,
    // Off on phones too. Their inherited CSS variables make a colour change restyle a whole subtree.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  theme: {
    colors,
    extend: {
      fontFamily: fonts,
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
      ),
    },
  },
};
