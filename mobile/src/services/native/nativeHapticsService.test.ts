import * as Haptics from 'expo-haptics';
import { createNativeHapticsService } from './nativeHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const reportError = jest.fn();
const nativeHapticsService = createNativeHapticsService({ reportError });

it.each([
  { type: 'selection', method: 'selectionAsync', parameters: [] },
  { type: 'light', method: 'impactAsync', parameters: ['light'] },
  { type: 'heavy', method: 'impactAsync', parameters: ['heavy'] },
  { type: 'success', method: 'notificationAsync', parameters: ['success'] },
  { type: 'error', method: 'notificationAsync', parameters: ['error'] },
])('plays $type through $method', ({ type, method, parameters }) => {
  nativeHapticsService.playHaptic(type);

  expect(Haptics[method]).toHaveBeenLastCalledWith(...parameters);
});

it('reports a failure instead of leaving the rejection unhandled', async () => {
  const error = new Error('no vibrator');
  Haptics.selectionAsync.mockRejectedValueOnce(error);
  const report = new Promise(resolve =>
    reportError.mockImplementationOnce((_operation, cause) => resolve(cause)),
  );

  nativeHapticsService.playHaptic('selection');

  expect(await report).toBe(error);
});
