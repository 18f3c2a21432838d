import { createFakePushService } from './fakePushService';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

it("passes each push on the token's connection to the handler", () => {
  const socket = {};
  global.WebSocket = jest.fn(() => socket);
  const handlePush = jest.fn();
  createFakePushService({ host: 'localhost', token: 'token-1' }).setPushHandler(handlePush);

  socket.onmessage({ data: '{"kind":"clear"}' });

  expect(WebSocket).toHaveBeenCalledWith('ws://localhost:8088/token-1');
  expect(handlePush).toHaveBeenCalledWith({ kind: 'clear' });
});
