/** What the simulator needs only in a browser. */
import { chooseLocalFile, downloadFile } from './browserFiles';
import { emulateFontScale } from './browserFontScale';
import { correctBrowserQuirks } from './browserQuirks';
import { walkPhone } from './roomView/walking';
import type { SimulatedServices } from './simulatedServices';

const STEP_M = 0.1;
const WALK_KEYS: Record<string, [forwardM: number, rightM: number] | undefined> = {
  w: [STEP_M, 0],
  s: [-STEP_M, 0],
  a: [0, -STEP_M],
  d: [0, STEP_M],
};

declare global {
  /** The simulated phone, for the browser console and the browser tests. */
  var simulator: SimulatedServices;
  /** A browser test defines this to change the phone before the app starts. */
  var configureSimulator: ((services: SimulatedServices) => void) | undefined;
}

export function setUpBrowserPreview(services: SimulatedServices): void {
  correctBrowserQuirks();

  const fontScale = new URLSearchParams(location.search).get('fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));

  document.addEventListener('keydown', ({ key, target }) => {
    const step = WALK_KEYS[key];
    const isTyping = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (step && !isTyping) walkPhone(services.ar.controls, ...step);
  });

  const { chooseFile, sharedFiles } = services.exportControls;
  chooseFile.set(chooseLocalFile);
  sharedFiles.subscribe((files) => files.slice(-1).forEach(downloadFile));

  globalThis.simulator = services;
  globalThis.configureSimulator?.(services);
}
