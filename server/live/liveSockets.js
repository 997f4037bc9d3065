import { createSocketServer, dropSilent } from '../http/sockets.js';
import { Viewer } from './Viewer.js';

const MAX_MESSAGE_BYTES = 4096;

/** The WebSocket at /live. */
export function createLiveSockets(context, viewers) {
  const server = createSocketServer(MAX_MESSAGE_BYTES);
  const stopChecks = dropSilent(viewers.all);

  return {
    upgrade(request, socket, head, query) {
      server.handleUpgrade(request, socket, head, (webSocket) => {
        new Viewer(context, viewers, webSocket, query.get('siteId') || null);
      });
    },

    stop() {
      stopChecks();
      for (const socket of server.clients) socket.terminate();
    },
  };
}
