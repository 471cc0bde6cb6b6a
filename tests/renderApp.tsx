import { CommonActions } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import {
  createTestDeviceServices,
  type TestDeviceServices,
} from '../dev/device/testDeviceServices';
import { createInMemoryApi, TEST_TOKEN, type InMemoryApi } from '../dev/inMemoryApi';
import { navigationRef } from '../src/navigation/navigationRef';
import type { RootStackParamList } from '../src/types/navigation';

interface RenderAppOptions {
  /** Add records to `api.state` before rendering. The default has an artist without records. */
  api?: InMemoryApi;
  services?: TestDeviceServices;
  isSignedIn?: boolean;
}

/** After a mount or a switch, the tab navigator runs these timers in turn and updates its state. */
const TAB_TIMER_DELAYS_MS = [16, 32];

/** One longer timer would not do: on a busy machine it can fire before the second one. */
function waitForTabTransition(): Promise<void> {
  return act(async () => {
    for (const delayMs of TAB_TIMER_DELAYS_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs + 1));
    }
  });
}

/** Renders the whole app on the in-memory API, and resolves after the first sync. */
export async function renderApp({
  api = createInMemoryApi(),
  services = createTestDeviceServices(),
  isSignedIn = true,
}: RenderAppOptions = {}) {
  if (isSignedIn) await services.sessionToken.save(TEST_TOKEN);
  await renderAsync(<App services={services} apiAdapter={api.adapter} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  // The in-memory API and storage answer in microtasks, which all run before this macrotask.
  await waitForTabTransition();
  return { api, services };
}

/** Opens a screen directly. A tab is `openScreen('Main', { screen: 'Library' })`. */
export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  if (name === 'Main') await waitForTabTransition();
}

/** Waits for the control with this accessibility label, then presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

/** Waits for the input with this accessibility label, replaces its text and leaves it. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await fireEventAsync.changeText(input, text);
  await fireEventAsync(input, 'blur');
}
