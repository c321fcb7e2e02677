import { DARK_PALETTE, LIGHT_PALETTE } from '../palettes';

/** Returns the RGB channels of `layers`, which are #RRGGBB or #RRGGBBAA and start with the lowest. */
function blendLayers(layers: string[]) {
  return layers.reduce(
    (lowerChannels, color) => {
      const [red, green, blue, alpha = 1] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + lowerChannels[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function computeLuminance(layers: string[]) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeMinContrast(color: string, surfaces: string[][]) {
  const ratios = surfaces.map(
    (layers) => (computeLuminance([color]) + 0.05) / (computeLuminance(layers) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([LIGHT_PALETTE, DARK_PALETTE])('the $scheme palette', (palette) => {
  const backgrounds = [palette.background, palette.glow.cool, palette.glow.warm, palette.sheet];
  const surfaces = backgrounds.flatMap((background) => [[background], [background, palette.card]]);

  it.each(['text', 'textSecondary', 'accentText'] as const)('gives %s 4.5:1 on each surface', (name) => {
    expect(computeMinContrast(palette[name], surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(palette.tones))(
    'gives %s text 4.5:1 with or without its fill',
    (_, { text, fill }) => {
      const filledSurfaces = surfaces.map((layers) => [...layers, fill]);

      expect(computeMinContrast(text, [...surfaces, ...filledSurfaces])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives button labels 4.5:1', () => {
    expect(computeMinContrast(palette.onPrimary, [[palette.primary]])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives field borders 3:1 against the field', () => {
    const fieldSurfaces = backgrounds.map((background) => [background, palette.card]);

    expect(computeMinContrast(palette.fieldBorder, fieldSurfaces)).toBeGreaterThanOrEqual(3);
  });
});
