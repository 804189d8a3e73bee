/** Covers the colour pairs that axe-core cannot measure, such as icons and borders. */
import themes from '../../src/theme/themes.js';

const TONES = ['primary', 'success', 'danger', 'warning', 'muted'];
const SURFACES = ['background', 'card', 'surface'];

const TEXT_PAIRS = [
  ...['text', ...TONES].flatMap(tone =>
    SURFACES.map(surface => [tone, surface]),
  ),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Soft`],
    ['text', `${tone}Soft`],
  ]),
  ...['primary', 'success', 'danger', 'text'].map(fill => ['onPrimary', fill]),
];
const CONTROL_PAIRS = SURFACES.map(surface => ['outline', surface]);

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.keys(themes))('the %s theme', themeName => {
  test.each([
    ['text', 4.5, TEXT_PAIRS],
    ['control outlines', 3, CONTROL_PAIRS],
  ])('gives %s a contrast ratio of at least %d', (_, minRatio, pairs) => {
    const { colors } = themes[themeName];
    const failingPairs = pairs.filter(
      pair => getContrastRatio(pair.map(token => colors[token])) < minRatio,
    );
    expect(failingPairs).toEqual([]);
  });
});
