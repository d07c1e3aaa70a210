import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';
import { PlatformTimePicker } from '@/components/reminders/PlatformTimePicker';

import { createFakePhone, flushPromises } from '../fakes/fakePhone';
import { createMemoryServer } from '../fakes/memoryServer';

const SHEET_ANIMATION_MS = 400;

export function advanceTime(durationMs) {
  return act(async () => {
    jest.advanceTimersByTime(durationMs);
    await flushPromises();
  });
}

/** Finishes pending animations and gives measured areas the size that native layout would. */
async function settleScreen() {
  await advanceTime(0);
  await advanceTime(SHEET_ANIMATION_MS);
  for (const area of screen.queryAllByTestId('measured-area')) {
    await act(async () =>
      area.props.onLayout({ nativeEvent: { layout: { width: 390, height: 480 } } }),
    );
  }
}

/** Renders the whole app on a fake phone, and returns the phone. */
export async function renderApp({ snapshot, isSignedIn = true, preparePhone, services } = {}) {
  const phone = createFakePhone(createMemoryServer(snapshot));
  await phone.launchApp({ TimePicker: PlatformTimePicker, ...services });
  if (isSignedIn) await phone.signIn();
  await preparePhone?.(phone);
  render(<App services={phone.stores.services} />);
  await settleScreen();
  return phone;
}

export async function pressControl(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
  await settleScreen();
}

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Lifts `pointerCount` fingers off the tap area in one event. */
export function releasePointers(pointerCount = 1) {
  const event = { changedTouches: Array(pointerCount).fill({}), numberOfTouches: 0 };
  return act(async () => {
    getByGestureTestId('tap-gesture').handlers.onTouchesUp(event, { end() {} });
    await jest.advanceTimersByTimeAsync(125);
  });
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Defines tests that apply to the Android preset only. */
export function describeOnAndroid(title, defineTests) {
  if (Platform.OS === 'android') describe(title, defineTests);
}
