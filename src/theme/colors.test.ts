import { BANNER_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors';

const TONES = ['primary', 'low', 'moderate', 'high', 'neutral'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const textColors = [
    colors.text,
    colors.textSecondary,
    ...TONES.map((tone) => colors[tone].text),
  ];
  return [
    ...textColors.flatMap((text) =>
      SURFACES.map((surface) => [text, colors[surface]]),
    ),
    ...TONES.flatMap((tone) => [
      [colors[tone].text, colors[tone].tint],
      [colors.text, colors[tone].tint],
      [colors.textOnFill, colors[tone].text],
    ]),
    [colors.map.label, colors.map.land],
    ...['turn', 'detour', 'arrival'].flatMap((tone) =>
      Object.values(BANNER_COLORS[tone]).map((fill) => [
        BANNER_COLORS.text,
        fill,
      ]),
    ),
  ];
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])(
  'has a contrast ratio of at least 4.5 for every text color of the %s scheme',
  (_scheme, colors) => {
    const failingPairs = listTextPairs(colors).filter(
      ([text, background]) => getContrastRatio(text, background) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
