/**
 * An empty Viro scene: Viro tracks and shows the camera image, and the app draws over it in SVG.
 * The components are imported by path, because the package index includes Viro's cloud clients.
 */
import { ViroARScene } from '@reactvision/react-viro/dist/components/AR/ViroARScene';
import { ViroARSceneNavigator } from '@reactvision/react-viro/dist/components/AR/ViroARSceneNavigator';
import type { ViroAnchor } from '@reactvision/react-viro/dist/components/Types/ViroEvents';
import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ArCameraViewProps, ArSessionListener } from '@/services/ar/arService';
import { toCameraPose, toTrackedPlane, toTrackingState } from './viroPayloads';
import { createViroSessionHandle } from './viroSessionHandle';

type SceneBindings = {
  sceneRef: RefObject<ViroARScene | null>;
  listener: ArSessionListener;
  onNormalTracking: () => void;
};

// Viro reads initialScene once and mutates viroAppProps in place, so props reach the scene by context.
const SceneContext = createContext<SceneBindings | null>(null);

function TrackingScene(): ReactElement {
  const { sceneRef, listener, onNormalTracking } = use(SceneContext)!;
  const isTrackingRef = useRef(false);

  // Android remounts the scene with a new origin whenever the view is attached again.
  useEffect(() => () => listener.onOriginReset(), [listener]);

  function reportTracking(state: number, reason: number): void {
    const tracking = toTrackingState(state, reason);
    isTrackingRef.current = tracking.quality === 'normal';
    listener.onTrackingChange(tracking);
    if (isTrackingRef.current) onNormalTracking();
  }

  function reportPlane(anchor: ViroAnchor): void {
    const plane = toTrackedPlane(anchor);
    if (plane) listener.onPlaneChange(plane);
  }

  return (
    <ViroARScene
      ref={sceneRef}
      onTrackingUpdated={reportTracking}
      onCameraTransformUpdate={(transform) => {
        // Without tracking, Android substitutes an identity rotation.
        if (isTrackingRef.current) listener.onCameraPose(toCameraPose(transform));
      }}
      onAnchorFound={reportPlane}
      onAnchorUpdated={reportPlane}
      onAnchorRemoved={(anchor?: ViroAnchor) => {
        if (anchor) listener.onPlaneRemove(anchor.anchorId);
      }}
    />
  );
}

export function ViroCameraView({ ref, listener, isMeshEnabled }: ArCameraViewProps): ReactElement {
  const navigatorRef = useRef<ViroARSceneNavigator>(null);
  const sceneRef = useRef<ViroARScene>(null);
  const [hasTracked, setHasTracked] = useState(false);

  useImperativeHandle(
    ref,
    () =>
      createViroSessionHandle(() => {
        const scene = sceneRef.current;
        const navigator = navigatorRef.current?.arSceneNavigator;
        return scene && navigator ? { scene, navigator } : null;
      }),
    [],
  );

  return (
    <View style={styles.camera}>
      <SceneContext value={{ sceneRef, listener, onNormalTracking: () => setHasTracked(true) }}>
        <ViroARSceneNavigator
          ref={navigatorRef}
          initialScene={{ scene: TrackingScene }}
          // The default provider is Viro's cloud service.
          provider="none"
          autofocus
          // On iOS, depth relabels plane hits as depth hits without moving them.
          depthEnabled={Platform.OS === 'android'}
          // iOS can drop this prop when it arrives before the renderer exists.
          worldMeshEnabled={isMeshEnabled && hasTracked}
          hdrEnabled={false}
          bloomEnabled={false}
          pbrEnabled={false}
          shadowsEnabled={false}
        />
      </SceneContext>
    </View>
  );
}

// A gesture that reaches Viro's view while it unmounts crashes iOS.
const styles = StyleSheet.create({ camera: { flex: 1, pointerEvents: 'none' } });
