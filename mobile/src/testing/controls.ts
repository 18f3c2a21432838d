import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { flushPromises } from '../state/testing/flushPromises';
import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tokens';
import { advanceTime } from './fakeTimers';

export const getButton = name => screen.getByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

export async function pressControl(name, role = 'button', timestamp = performance.now()) {
  await fireEventAsync.press(screen.getByRole(role, { name }), { nativeEvent: { timestamp } });
  await act(flushPromises);
}

export const pressButton = name => pressControl(name, 'button');

export const pressTab = name => pressControl(name, 'tab');

/** Presses a button that ignores a press right after it appears. */
export async function pressConfirmButton(name) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(name);
}

export const pressSheetBackdrop = () => pressConfirmButton('Close');

export const enterText = (label, text) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export const setToggle = (name, isOn) =>
  fireEventAsync.press(screen.getByRole('switch', { name, checked: !isOn }));
