/** Converts `#RRGGBB` in sRGB to the linear components that glTF and USD materials use. */
export function toLinearColor(color: string): number[] {
  return [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
}
