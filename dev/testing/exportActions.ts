/** What a user does in several export tests. */
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReceivedFile } from '@dev/fakeExportServices';
import { advanceTime, type RenderedApp } from './renderApp';

/** Nothing decodes images under Jest, so this reports the result for each screenshot on screen. */
export async function settleScreenshots(eventName: 'load' | 'error' = 'load'): Promise<void> {
  for (const image of await screen.findAllByTestId('screenshot', { includeHiddenElements: true }))
    fireEvent(image, eventName, { nativeEvent: {} });
  await advanceTime(0);
}

export function getSharedFiles({ services }: RenderedApp): ReceivedFile[] {
  return services.exportControls.sharedFiles.get();
}

/** Makes the fake image capture produce the text of the captured view, and "screenshot" for each image. */
export function captureViewsAsText({ services }: RenderedApp): void {
  services.exportControls.renderView.set(async ({ current }) => {
    const view = screen.UNSAFE_root.find(({ instance }) => instance === current);
    const parts = view
      .findAll(({ type }) => typeof type === 'string')
      .flatMap(({ props, children }) => (props.testID === 'screenshot' ? 'screenshot' : children))
      .filter((part) => typeof part === 'string');
    return new TextEncoder().encode(parts.join(' | '));
  });
}
