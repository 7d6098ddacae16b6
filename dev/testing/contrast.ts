/** WCAG 2 contrast ratios of `#RRGGBB` and `rgba()` colours. */

function parseColor(color: string): { channels: number[]; alpha: number } {
  if (color.startsWith('#'))
    return {
      channels: [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)),
      alpha: 1,
    };
  const [red, green, blue, alpha] = color.slice('rgba('.length, -1).split(',').map(Number);
  return { channels: [red, green, blue], alpha };
}

function blendOver(color: string, backdropChannels: number[]): number[] {
  const { channels, alpha } = parseColor(color);
  return channels.map((channel, index) => alpha * channel + (1 - alpha) * backdropChannels[index]);
}

function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `background` is blended over the opaque `backdrop`. */
export function getContrastRatio(
  foreground: string,
  background: string,
  backdrop = '#FFFFFF',
): number {
  const backgroundChannels = blendOver(background, parseColor(backdrop).channels);
  const luminances = [blendOver(foreground, backgroundChannels), backgroundChannels].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
