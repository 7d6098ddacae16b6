/** The wall width and viewing distance, and the size that follows from them or that the user picks. */
import { useMemo, useState } from 'react';
import {
  getTvSize,
  MIN_DIAGONAL_IN,
  recommendTvSize,
  type TvRecommendation,
  type TvSize,
} from '@/domain/tv/tvSize';
import type { InputLength, TvInputs } from '@/domain/tv/tvValues';

export type TvChoice = { inputs: TvInputs; recommendation: TvRecommendation; size: TvSize };

export type TvSelection = {
  inputs: Partial<TvInputs>;
  /** Memoized. Null while an input is missing or too short for any TV. */
  choice: TvChoice | null;
  setInput: (name: keyof TvInputs, length: InputLength) => void;
  /** Pass null to follow the recommendation again. */
  selectDiagonal: (diagonalIn: number | null) => void;
  reset: () => void;
};

function createChoice(
  { wallWidth, viewingDistance }: Partial<TvInputs>,
  selectedDiagonalIn: number | null,
): TvChoice | null {
  if (!wallWidth || !viewingDistance) return null;
  const recommendation = recommendTvSize({
    wallWidthMm: wallWidth.lengthMm,
    viewingDistanceMm: viewingDistance.lengthMm,
  });
  if ('error' in recommendation) return null;
  const diagonalIn = Math.max(MIN_DIAGONAL_IN, selectedDiagonalIn ?? recommendation.diagonalIn);
  return { inputs: { wallWidth, viewingDistance }, recommendation, size: getTvSize(diagonalIn) };
}

export function useTvSelection(): TvSelection {
  const [inputs, setInputs] = useState<Partial<TvInputs>>({});
  const [selectedDiagonalIn, selectDiagonal] = useState<number | null>(null);
  return {
    inputs,
    selectDiagonal,
    choice: useMemo(() => createChoice(inputs, selectedDiagonalIn), [inputs, selectedDiagonalIn]),
    setInput: (name, length) => setInputs((current) => ({ ...current, [name]: length })),
    reset() {
      setInputs({});
      selectDiagonal(null);
    },
  };
}
