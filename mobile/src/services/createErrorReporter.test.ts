import { AppError } from '@poppet/core';
import { createErrorReporter } from './createErrorReporter';

let callEndpoint, reportError;

beforeEach(() => {
  callEndpoint = jest.fn(async () => null);
  ({ reportError } = createErrorReporter({ callEndpoint }));
});

it('posts the stack frames of an error, and nothing of its message', () => {
  const error = new TypeError('cannot read ann@example.com\n at secret:1:2');
  error.stack = `TypeError: ${error.message}
    at renderRow (address at index.android.bundle:1:5021)
    at Object.anonymous (/private/var/main.jsbundle:1:77)
    at apply (native)`;

  reportError('render', error);

  expect(callEndpoint).toHaveBeenCalledWith('reportError', {
    operation: 'render',
    errorName: 'TypeError',
    errorCode: 'unknown',
    stackFrames: ['renderRow:1:5021', 'anonymous:1:77'],
  });
});

it('posts nothing of a thrown string', () => {
  reportError('render', 'ann@example.com');

  expect(JSON.stringify(callEndpoint.mock.calls)).not.toContain('ann@');
});

it('posts a repeated failure once', () => {
  const error = new Error('disk full');

  reportError('storeSlice', error);
  reportError('storeSlice', error);

  expect(callEndpoint).toHaveBeenCalledTimes(1);
});

it('does not post a missing connection', () => {
  reportError('reportTyping', new AppError('offline', 'no connection'));

  expect(callEndpoint).not.toHaveBeenCalled();
});
