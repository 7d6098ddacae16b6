/** What a user does in the Saved tab. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Project } from '@/domain/measurement/project';
import { storeRecords } from './records';
import { createTestServices, renderApp, type RenderedApp } from './renderApp';
import { openTab, pressButton } from './userActions';

const ROW_WIDTH = 400;

/** A row's label is its name, then its value, tool and date. */
export function getRowLabel(name: string): RegExp {
  return new RegExp(`^${name},`);
}

/** Launches the app with these records in storage, and opens the Saved tab. */
export async function renderSavedTab(
  measurements: Measurement[],
  projects: Project[] = [],
  services = createTestServices(),
): Promise<RenderedApp> {
  await storeRecords(services, measurements, projects);
  const app = await renderApp(services);
  await openTab(app, 'Saved');
  return app;
}

export async function openDetail(app: RenderedApp, name: string): Promise<void> {
  await pressButton(app, getRowLabel(name));
}

export async function swipeRowLeft(name: string): Promise<void> {
  const swipeable = screen
    .UNSAFE_getAllByType(ReanimatedSwipeable)
    .find((candidate) => within(candidate).queryByText(name));
  if (!swipeable) throw new Error(`No swipeable row has name ${name}`);
  const [panDetector] = within(swipeable).UNSAFE_getAllByType(GestureDetector);
  fireEvent(within(swipeable).getByText(name), 'layout', {
    nativeEvent: { layout: { width: ROW_WIDTH } },
  });
  await act(async () =>
    fireGestureHandler(panDetector.props.gesture, [
      { translationX: 0 },
      { translationX: -ROW_WIDTH / 2 },
      { translationX: -ROW_WIDTH },
    ]),
  );
}
