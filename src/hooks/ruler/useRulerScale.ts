import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { computeRulerScale, type RulerScale } from '@/domain/ruler/displayScale';
import { useAppSelector } from '@/hooks/storeHooks';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import type { DisplayMetrics } from '@/services/deviceServices';

export type RulerScaleState = { scale: RulerScale | null; hasFailed: boolean; reload: () => void };

/** Reads the display again whenever its zoom may have changed. */
export function useRulerScale(): RulerScaleState {
  const { display } = useServices();
  const pixelRatio = useWindowDimensions().scale;
  const screenLengthMm = useAppSelector((state) => state.settings.rulerScreenLengthMm);
  const [metrics, setMetrics] = useState<DisplayMetrics | 'loading' | 'failed'>('loading');

  const reload = useCallback(() => {
    display.getMetrics().then(setMetrics, () => setMetrics('failed'));
  }, [display]);

  useEffect(reload, [reload, pixelRatio]);
  useForegroundEffect(reload);

  return {
    scale: typeof metrics === 'string' ? null : computeRulerScale(metrics, screenLengthMm),
    hasFailed: metrics === 'failed',
    reload,
  };
}
