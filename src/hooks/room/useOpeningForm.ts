/** The fields of a door or a window, checked against its wall, the ceiling and the other openings. */
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { removeOpening } from '@/domain/room/editPlan';
import {
  DEFAULT_OPENING_SIZES,
  getCenteredOffsetMm,
  getDefaultWallIndex,
} from '@/domain/room/openingDefaults';
import {
  convertLeftOffset,
  findOpeningProblem,
  getLeftOffsetMm,
  type OpeningKind,
  type OpeningProblem,
} from '@/domain/room/openings';
import type { RoomPlan, WallOpening } from '@/domain/room/roomPlan';
import { getWalls } from '@/domain/room/walls';
import { useLengthField, type LengthFieldState } from '@/hooks/length/useLengthField';
import { useUnitFormat } from '@/hooks/storeHooks';

type OpeningForm = {
  wallIndex: number;
  wallLengthMm: number;
  stepWall: (direction: 1 | -1) => void;
  fields: Record<'width' | 'height' | 'sill' | 'leftOffset', LengthFieldState>;
  isEdited: boolean;
  /** Null while a field is unreadable or the opening does not fit. */
  opening: WallOpening | null;
  /** Call on submit. Returns `opening`, and shows the errors when that is null. */
  resolveOpening: () => WallOpening | null;
};

/** `existing` is null for a new opening. */
export function useOpeningForm(
  plan: RoomPlan,
  kind: OpeningKind,
  existing: WallOpening | null,
): OpeningForm {
  const { unit } = useUnitFormat();
  const walls = getWalls(plan.corners);
  const [id] = useState(() => existing?.id ?? randomUUID());
  const [wallIndex, setWallIndex] = useState(
    () => existing?.wallIndex ?? getDefaultWallIndex(plan),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const initialSize = existing ?? DEFAULT_OPENING_SIZES[unit][kind];
  const width = useLengthField(initialSize.widthMm);
  const height = useLengthField(initialSize.heightMm);
  const sill = useLengthField(initialSize.sillMm, { allowsZero: true });
  const leftOffset = useLengthField(
    existing && getLeftOffsetMm(walls[existing.wallIndex], existing),
    {
      allowsZero: true,
    },
  );
  const isCentered = leftOffset.text.trim() === '';

  function getOffsetMm(widthMm: number): number | null {
    if (isCentered) return getCenteredOffsetMm(removeOpening(plan, id), wallIndex, widthMm);
    return leftOffset.lengthMm === null
      ? null
      : convertLeftOffset(walls[wallIndex], leftOffset.lengthMm, widthMm);
  }

  function readOpening(): WallOpening | null {
    const [widthMm, heightMm, sillMm] = [width.lengthMm, height.lengthMm, sill.lengthMm];
    if (widthMm === null || heightMm === null || sillMm === null) return null;
    const offsetMm = getOffsetMm(widthMm);
    return offsetMm === null ? null : { id, kind, wallIndex, offsetMm, widthMm, heightMm, sillMm };
  }

  const typedOpening = readOpening();
  const problem = typedOpening && findOpeningProblem(plan, typedOpening);
  const opening = problem ? null : typedOpening;

  function addProblem(field: LengthFieldState, name: OpeningProblem['field']): LengthFieldState {
    return wasSubmitted && problem?.field === name ? { ...field, error: problem.message } : field;
  }

  return {
    wallIndex,
    opening,
    wallLengthMm: walls[wallIndex].lengthMm,
    stepWall: (direction) => setWallIndex((wallIndex + direction + walls.length) % walls.length),
    isEdited: [width, height, sill, leftOffset].some(({ isEdited }) => isEdited),
    fields: {
      sill,
      width: addProblem(width, 'widthMm'),
      height: addProblem(height, 'heightMm'),
      leftOffset: addProblem(
        isCentered
          ? { ...leftOffset, hint: 'As you face the wall. Leave empty to centre it' }
          : leftOffset,
        'offsetMm',
      ),
    },
    resolveOpening() {
      setWasSubmitted(true);
      for (const field of [width, height, sill]) field.resolveLength();
      if (!isCentered) leftOffset.resolveLength();
      return opening;
    },
  };
}
