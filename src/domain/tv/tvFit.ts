/** Says how the selected TV fits its wall. */
import { formatLengthMm } from '@/domain/units/formatting';
import type { UnitFormat } from '@/domain/units/units';
import type { SideClearances } from './tvMount';
import { getMaxDiagonalIn, MAX_WALL_PERCENT, type TvSize } from './tvSize';

export type TvFit = { isAcceptable: boolean; message: string };

/** Without `measuredClearances`, the TV is taken to be in the middle of the wall. */
export function describeTvFit(
  size: TvSize,
  wallWidthMm: number,
  measuredClearances: SideClearances | null,
  format: UnitFormat,
): TvFit {
  const createWarning = (message: string): TvFit => ({ isAcceptable: false, message });
  const spareMm = wallWidthMm - size.widthMm;
  if (spareMm < 0) return createWarning(`${formatLengthMm(-spareMm, format)} wider than the wall`);
  if (size.diagonalIn > getMaxDiagonalIn(wallWidthMm))
    return createWarning(`Tight fit: over ${MAX_WALL_PERCENT}% of the wall’s width`);

  const { leftMm, rightMm } = measuredClearances ?? { leftMm: spareMm / 2, rightMm: spareMm / 2 };
  const [leftText, rightText] = [leftMm, rightMm].map((lengthMm) =>
    formatLengthMm(Math.abs(lengthMm), format),
  );
  if (leftMm < 0) return createWarning(`${leftText} past the left end of the wall`);
  if (rightMm < 0) return createWarning(`${rightText} past the right end of the wall`);
  return {
    isAcceptable: true,
    message:
      leftText === rightText
        ? `Fits with ${leftText} on each side`
        : `Fits with ${leftText} left, ${rightText} right`,
  };
}
