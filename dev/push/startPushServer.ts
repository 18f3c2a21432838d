import { mkdirSync, watch } from 'node:fs';
import { WebSocketServer } from 'ws';
import { FakePushSender, PUSH_DIRECTORY } from '../backend/fakePushSender';
import { PUSH_SERVER_PORT } from './pushServerAddress';

// Stands in for APNs and FCM: a connection to `/TOKEN` gets each new push that the dev backend records.

const sender = new FakePushSender(PUSH_DIRECTORY);
const server = new WebSocketServer({ host: '127.0.0.1', port: PUSH_SERVER_PORT }, () =>
  console.log(`Push server on port ${PUSH_SERVER_PORT}`),
);
mkdirSync(PUSH_DIRECTORY, { recursive: true });

server.on('connection', (socket, { url = '/' }) => {
  const token = url.slice(1);
  let sentCount = sender.getPushes(token).length;
  const watcher = watch(PUSH_DIRECTORY, () => {
    const pushes = sender.getPushes(token);
    for (const push of pushes.slice(sentCount)) socket.send(JSON.stringify(push));
    sentCount = pushes.length;
  });
  socket.on('close', () => watcher.close());
});
