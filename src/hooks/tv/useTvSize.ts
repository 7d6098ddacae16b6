import { useMemo, useState } from 'react';
import { estimateHorizontalLength } from '@/domain/ar/estimatedLength';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import { describeTvFit } from '@/domain/tv/tvFit';
import { getSideClearances } from '@/domain/tv/tvMount';
import { createTvValues, type TvInputs } from '@/domain/tv/tvValues';
import type { DefinedWall } from '@/domain/wall/definedWall';
import { useArNotice } from '@/hooks/ar/useArNotice';
import { useArSave, type ArSave } from '@/hooks/ar/useArSave';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { usePlacement, type PlacementControls } from '@/hooks/ar/usePlacement';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import { useUnitFormat } from '@/hooks/storeHooks';
import { NO_WALL_MESSAGE, useWallSetup, type WallSetup } from '@/hooks/wall/useWallSetup';
import { useDistanceStep, type DistanceStep } from './useDistanceStep';
import { useTvMount, type TvMountControls } from './useTvMount';
import { useTvSelection, type TvSelection } from './useTvSelection';

type InputName = keyof TvInputs;

export type TvSizeTool = {
  session: ArSession;
  placement: PlacementControls;
  selection: TvSelection;
  mountControls: TvMountControls;
  wallSetup: WallSetup;
  distanceStep: DistanceStep;
  save: ArSave;
  /** The input whose sheet is open. */
  editedInput: InputName | null;
  editInput: (name: InputName | null) => void;
  typeInput: (name: InputName, lengthMm: number) => void;
  measureInput: (name: InputName) => void;
  pressMainButton: () => void;
  instruction: string;
  confirmation: string | null;
  warning: string | null;
};

function getInstruction({ wallWidth, viewingDistance }: Partial<TvInputs>): string {
  if (!wallWidth) return 'Type or measure the wall width';
  return viewingDistance
    ? 'Aim at the wall and place the TV'
    : 'Type or measure the viewing distance';
}

function findInputWarning({ inputs, choice }: TvSelection): string | null {
  if (inputs.wallWidth && inputs.viewingDistance && !choice)
    return 'Too short for any TV. Check both lengths';
  const measuredLengthsMm = Object.values(inputs)
    .filter(({ uncertaintyMm }) => uncertaintyMm !== null)
    .map(({ lengthMm }) => lengthMm);
  return hasLowAccuracy(measuredLengthsMm) ? 'Low accuracy' : null;
}

export function useTvSize(): TvSizeTool {
  const session = useArSession();
  const placement = usePlacement(session);
  const format = useUnitFormat();
  const selection = useTvSelection();
  const { inputs, choice, setInput } = selection;
  const [editedInput, editInput] = useState<InputName | null>(null);
  const [lastMeasuredWall, setMeasuredWall] = useState<DefinedWall | null>(null);
  const [notice, showNotice] = useArNotice();

  const wallSetup = useWallSetup(session, (wall) => {
    setMeasuredWall(wall);
    setInput('wallWidth', estimateHorizontalLength(wall.start, wall.end, session.hasLidar));
  });
  const distanceStep = useDistanceStep(session, wallSetup.wall, (distance) =>
    setInput('viewingDistance', distance),
  );
  const measuredWall =
    lastMeasuredWall?.start.originId === session.status.originId ? lastMeasuredWall : null;
  const mountControls = useTvMount({
    session,
    placement,
    measuredWall,
    size: choice?.size ?? null,
    definedWall: wallSetup.wall,
  });
  const { mount, buildScene } = mountControls;

  const values = useMemo(
    () => choice && createTvValues(choice.size, choice.inputs, placement.points),
    [choice, placement.points],
  );
  const clearances = choice && mount && getSideClearances(mount, choice.size, measuredWall);
  const fit =
    choice && describeTvFit(choice.size, choice.inputs.wallWidth.lengthMm, clearances, format);

  function typeInput(name: InputName, lengthMm: number): void {
    editInput(null);
    // An unedited measurement keeps its ± and the wall's ends.
    if (lengthMm === inputs[name]?.lengthMm) return;
    setInput(name, { lengthMm, uncertaintyMm: null });
    if (name === 'wallWidth') setMeasuredWall(null);
  }

  function measureInput(name: InputName): void {
    editInput(null);
    if (name === 'wallWidth') wallSetup.start('width');
    else distanceStep.start();
  }

  const pressMainButton = usePlacementAction(async () => {
    if (wallSetup.step) return wallSetup.step.addPoint();
    if (distanceStep.isRunning) return distanceStep.measureDistance();
    if (!choice) return measureInput(inputs.wallWidth ? 'viewingDistance' : 'wallWidth');
    if (!mountControls.placeTv()) showNotice(NO_WALL_MESSAGE);
  });

  function resetTool(): void {
    placement.reset();
    selection.reset();
    setMeasuredWall(null);
  }

  return {
    session,
    placement,
    selection,
    mountControls,
    wallSetup,
    distanceStep,
    editedInput,
    editInput,
    typeInput,
    measureInput,
    pressMainButton,
    save: useArSave({ session, values, buildScene, onSaved: resetTool }),
    instruction: getInstruction(inputs),
    confirmation: mount && fit?.isAcceptable ? fit.message : null,
    warning: notice ?? (fit?.isAcceptable === false ? fit.message : findInputWarning(selection)),
  };
}
