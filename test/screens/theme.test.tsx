import { THEMES } from '../../src/config/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const TONES = ['accent', 'them', 'flag', 'danger'];
const PAIRS = [
  ...['text', 'textSoft'].flatMap((ink) =>
    ['page', 'card', 'muted', 'pressed', ...TONES.map((tone) => `${tone}Tint`)].map((ground) => [
      ink,
      ground,
    ]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
    [tone, `${tone}Tint`],
    ['onFill', tone],
  ]),
  ['onFill', 'text'],
];

test.each([
  ['standard', 4.5],
  ['dark', 4.5],
  ['sunlight', 7],
])('all text in the %s theme has a contrast of %d or more', (name, least) => {
  const { colors } = THEMES[name];
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least)).toEqual([]);
  expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
});
