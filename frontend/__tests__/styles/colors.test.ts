import { darkColors, lightColors } from '../../src/styles/colors';

const NEUTRALS = ['background', 'surface', 'surfaceTint'];
const TEXT_RATIO = 4.5;
const GRAPHIC_RATIO = 3;

const getLuminance = hex => {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  it.each([
    ['textPrimary', [...NEUTRALS, 'successSurface', 'warningSurface', 'dangerSurface'], TEXT_RATIO],
    ['textSecondary', NEUTRALS, TEXT_RATIO],
    ['link', [...NEUTRALS, 'successSurface', 'warningSurface', 'dangerSurface'], TEXT_RATIO],
    ['controlBorder', NEUTRALS, GRAPHIC_RATIO],
    ['progress', NEUTRALS, GRAPHIC_RATIO],
    ['onHero', ['hero'], TEXT_RATIO],
    ['onAccent', ['accent', 'accentPressed'], TEXT_RATIO],
    ['success', [...NEUTRALS, 'successSurface'], TEXT_RATIO],
    ['warning', [...NEUTRALS, 'warningSurface'], TEXT_RATIO],
    ['danger', [...NEUTRALS, 'dangerSurface'], TEXT_RATIO],
  ])('%s meets WCAG AA on %j', (foreground, backgrounds, minimumRatio) => {
    const ratios = backgrounds.map(background =>
      getContrast(colors[foreground], colors[background])
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minimumRatio);
  });
});
