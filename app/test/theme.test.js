import { colors, flagLooks, tones } from '../src/theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const named = (texts, grounds) =>
  texts.flatMap((text) =>
    grounds.map((ground) => [`${text} on ${ground}`, colors[text], colors[ground]]),
  );

const TEXT_PAIRS = [
  ...named(
    ['text', 'textMuted', 'primary', 'accentText', 'danger', 'success'],
    ['surface', 'background'],
  ),
  ...named(['textOnPrimary', 'textOnPrimaryMuted'], ['primary']),
  ...named(['textOnPrimary'], ['emergency']),
  ...named(['accent'], ['primary']),
  ...named(['text'], ['accent']),
  ['a disabled button', tones.neutral.text, colors.border],
  ...Object.entries(tones).map(([name, tone]) => [`the ${name} tone`, tone.text, tone.tint]),
  ...Object.entries(flagLooks).map(([name, look]) => [
    `the ${name} flag`,
    colors.textOnPrimary,
    look.fill,
  ]),
];

test.each(TEXT_PAIRS)('%s reaches 4.5:1', (_name, text, ground) => {
  const [darker, lighter] = [text, ground].map(luminance).sort((one, other) => one - other);
  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
});
