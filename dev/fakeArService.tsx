/** An `ArService` over the simulated room. */
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { CameraPose } from '@/domain/ar/arTypes';
import type {
  ArCameraViewProps,
  ArService,
  ArSessionHandle,
  ArSupport,
} from '@/services/ar/arService';
import type { FileStore } from '@/services/storage/fileStore';
import type { ArControls, ArHardware } from './simulation/arControls';
import { createMeshRecorder, type MeshRecorder } from './simulation/meshRecorder';
import { FRAME_INTERVAL_MS, SimulatedSession } from './simulation/simulatedSession';
import { getFocalLength } from './simulation/viewpoint';

type RoomViewHandle = { draw(pose: CameraPose): void; captureJpeg(): Promise<Uint8Array> };
export type RoomViewProps = { ref: Ref<RoomViewHandle>; controls: ArControls };

export type FakeArService = ArService & { controls: ArControls };

const HARDWARE_SUPPORT: Record<ArHardware, ArSupport> = {
  lidar: { hasAr: true, depth: 'mesh' },
  noLidar: { hasAr: true, depth: 'none' },
  androidDepth: { hasAr: true, depth: 'unknown' },
  androidNoDepth: { hasAr: true, depth: 'unknown' },
  noAr: { hasAr: false, depth: 'none' },
};

type RunningSession = { session: SimulatedSession; meshRecorder: MeshRecorder | null };

export function createFakeArService(
  controls: ArControls,
  fileStore: FileStore,
  RoomView: ComponentType<RoomViewProps>,
): FakeArService {
  let fileCount = 0;

  async function writeTemporaryFile(extension: string, bytes: Uint8Array): Promise<string> {
    const uri = fileStore.resolveCacheUri(`ar/${++fileCount}.${extension}`);
    await fileStore.writeFile(uri, bytes);
    return uri;
  }

  function CameraView({ ref, listener, isMeshEnabled }: ArCameraViewProps): ReactElement {
    const viewport = useSafeAreaFrame();
    const viewportRef = useRef(viewport);
    const roomViewRef = useRef<RoomViewHandle>(null);
    const runningRef = useRef<RunningSession | null>(null);
    const [originResetCount, setOriginResetCount] = useState(0);

    useEffect(() => {
      viewportRef.current = viewport;
    }, [viewport]);

    useEffect(
      () =>
        controls.originResetCount.subscribe(() => {
          listener.onOriginReset();
          setOriginResetCount((count) => count + 1);
        }),
      [listener],
    );

    useEffect(() => {
      const session = new SimulatedSession(controls, listener);
      const meshRecorder = isMeshEnabled ? createMeshRecorder(session) : null;
      runningRef.current = { session, meshRecorder };
      const timer = setInterval(() => {
        session.advanceFrame();
        meshRecorder?.recordFrame();
        roomViewRef.current?.draw(session.roomPose);
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [listener, isMeshEnabled, originResetCount]);

    useImperativeHandle(ref, (): ArSessionHandle => {
      function getMeshRecorder(): MeshRecorder {
        const meshRecorder = runningRef.current?.meshRecorder;
        if (!meshRecorder) throw new Error('The mesh needs isMeshEnabled');
        return meshRecorder;
      }
      return {
        hitTest: async (point) =>
          runningRef.current?.session.hitTest(point, viewportRef.current) ?? [],
        measureFocalLength: async ({ height }) => getFocalLength(height),
        async captureScreenshot() {
          if (!roomViewRef.current || controls.rejectsScreenshots.get())
            throw new Error('Simulated screenshot failure');
          return writeTemporaryFile('jpg', await roomViewRef.current.captureJpeg());
        },
        getMeshTriangleCount: async () => getMeshRecorder().getTriangleCount(),
        captureMeshSnapshot: async () =>
          writeTemporaryFile('rvwm', getMeshRecorder().createSnapshot()),
      };
    }, []);

    return <RoomView ref={roomViewRef} controls={controls} />;
  }

  return {
    controls,
    CameraView,
    checkSupport: async () => HARDWARE_SUPPORT[controls.hardware.get()],
  };
}
