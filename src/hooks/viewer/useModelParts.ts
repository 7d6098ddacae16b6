import { useEffect, useState } from 'react';
import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import type { ModelPart } from '@/domain/model/triangleMesh';
import { useServices } from '@/hooks/useServices';
import { loadModelParts, type ModelSource } from '@/services/scan/modelSource';

type ModelParts = {
  /** Null while loading and after a failure. */
  parts: ModelPart[] | null;
  hasFailed: boolean;
  retryLoading: () => void;
};

/** Loads the model again whenever its plan or its file changes. */
export function useModelParts({ roomPlan, scan }: ModelSource): ModelParts {
  const { fileStore } = useServices();
  const [outcome, setOutcome] = useState<ModelPart[] | 'loading' | 'failed'>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void loadModelParts({ roomPlan, scan }, fileStore, createCooperativeTask({ signal }))
      .catch(() => 'failed' as const)
      .then((result) => !signal.aborted && setOutcome(result));
    return () => controller.abort();
  }, [roomPlan, scan, fileStore, attemptIndex]);

  return {
    parts: typeof outcome === 'string' ? null : outcome,
    hasFailed: outcome === 'failed',
    retryLoading() {
      setOutcome('loading');
      setAttemptIndex((index) => index + 1);
    },
  };
}
