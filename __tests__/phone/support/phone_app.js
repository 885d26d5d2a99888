import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState, Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {registerApp} from '../../../index';
import {createProjectFs} from '../../../src/api/project_fs';
import * as rootStoreModule from '../../../src/stores/RootStore';
import {stopApp} from '../../support/app';

// File calls are real, and the machine may be busy.
const WAIT_OPTIONS = {timeout: 15_000};

const createRootStore = jest.spyOn(rootStoreModule, 'createRootStore');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** The phone's files, as another app sees them. */
export const deviceFs = createProjectFs(RNFS, Platform.OS);

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  await AsyncStorage.clear();
  await deviceFs.remove('Projects');
  jest.spyOn(console, 'error').mockReset();
});

// A store outlives its component, and would save into the next test's files.
afterEach(async () => {
  for (const {value: store} of createRootStore.mock.results) {
    await store.project?.waitUntilIdle();
    await store.flush();
    stopApp(store);
  }
  createRootStore.mockClear();
});

// Stores finish file calls at any time, so updates outside act() are expected.
afterEach(() => {
  const errors = console.error.mock.calls.filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );
  expect(errors).toEqual([]);
});

/**
 * Renders the component that index.js registers, on a fresh install. The
 * optional `installFiles(deviceFs)` runs first. Any console error fails the test.
 */
export async function renderPhoneApp(installFiles) {
  await installFiles?.(deviceFs);
  registerApp();
  await mountRootComponent();
}

/** Remounts the app in the same runtime, as Android does for a new activity. */
export async function recreateActivity() {
  screen.unmount();
  await mountRootComponent();
}

async function mountRootComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await findByRole('tab', 'Projects');
}

/** Resolves to the first element with `role` and `name` once there is one. */
export async function findByRole(role, name) {
  return (await screen.findAllByRole(role, {name}, WAIT_OPTIONS))[0];
}

/** Resolves to the first element that shows `text` once there is one. */
export async function findByText(text) {
  return (await screen.findAllByText(text, {}, WAIT_OPTIONS))[0];
}

/** Presses the first control with `role` and `name` once there is one. */
export async function pressControl(role, name) {
  fireEvent.press(await findByRole(role, name));
}

/** Resolves to the first element with the accessibility `label` once there is one. */
export async function findByLabel(label) {
  return (await screen.findAllByLabelText(label, {}, WAIT_OPTIONS))[0];
}

/** Sends the app to the background, and resolves once its write queue is empty. */
export async function leaveForeground() {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') {
      listener('background');
    }
  }
  await createRootStore.mock.results.at(-1).value.project.waitUntilIdle();
}
