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

/** The tab navigator updates its state on a 32 ms timer after mounting and after each switch. */
const TAB_TRANSITION_MS = 60;

function runTimers(durationMs: number): Promise<void> {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, durationMs)));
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
  await runTimers(TAB_TRANSITION_MS);
  return { api, services };
}

/** Opens a screen directly. A tab is `openScreen('Main', { screen: 'Library' })`. */
export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  if (name === 'Main') await runTimers(TAB_TRANSITION_MS);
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
