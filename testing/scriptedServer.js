import { once } from 'node:events';
import { WebSocketServer } from 'ws';

/**
 * A gateway socket whose behaviour a test can change, for faults that the real server never shows.
 * It welcomes and acknowledges until `onReports` is replaced.
 */
export async function startScriptedServer(t, socketOptions) {
  const listener = new WebSocketServer({ host: '127.0.0.1', port: 0, ...socketOptions });
  await once(listener, 'listening');
  const server = {
    url: `http://127.0.0.1:${listener.address().port}`,
    sockets: [],
    messages: [],
    now: Date.now,
    ofType: (type) => server.messages.filter((message) => message.type === type),
    reports: () => server.ofType('reports').flatMap(({ reports }) => reports),
    send: (message) => server.sockets.at(-1).send(JSON.stringify(message)),
    onReports: ({ seq }) => server.send({ type: 'ack', seq, rejected: [] }),
  };
  listener.on('connection', (socket) => {
    server.sockets.push(socket);
    socket.on('message', (data) => {
      const message = JSON.parse(data);
      server.messages.push(message);
      if (message.type === 'reports') server.onReports(message);
      if (message.type !== 'hello') return;
      server.send({ type: 'welcome', serverTime: new Date(server.now()), timezone: 'UTC' });
    });
  });
  t.after(() => {
    for (const socket of server.sockets) socket.terminate();
    listener.close();
  });
  return server;
}
