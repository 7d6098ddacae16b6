/** Renders the whole app on a simulated phone, with fake timers. */
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import { createSimulatedServices, type SimulatedServices } from '@dev/simulatedServices';
import { HeadlessRoomView } from './HeadlessRoomView';

export type RenderedApp = { services: SimulatedServices; user: ReturnType<typeof userEvent.setup> };

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function createTestServices(): SimulatedServices {
  return createSimulatedServices({ RoomView: HeadlessRoomView });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Pass `services` to prepare the phone before the launch. */
export async function renderApp(services = createTestServices()): Promise<RenderedApp> {
  jest.useFakeTimers({ now: Date.now() });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await advanceTime(0);
  return { services, user: userEvent.setup({ advanceTimers: advanceTime }) };
}

/** Terminates the app, which cancels its timers, and launches it again on the same storage. */
export async function restartApp({ services }: RenderedApp): Promise<RenderedApp> {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(services);
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}
