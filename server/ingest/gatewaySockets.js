import { MAX_MESSAGE_BYTES } from '../../domain/limits.js';
import { CLOSE, createSocketServer, dropSilent } from '../http/sockets.js';
import { gatewayKeyHash } from '../secrets.js';
import { GatewayConnection } from './GatewayConnection.js';

/** The WebSocket at /gateway. */
export function createGatewaySockets(context) {
  const server = createSocketServer(MAX_MESSAGE_BYTES);
  const connections = new Set();
  const stopChecks = dropSilent(connections);

  return {
    async upgrade(request, socket, head) {
      const site = await context.ingest.siteForKey(gatewayKeyHash(request.headers));
      server.handleUpgrade(request, socket, head, (webSocket) => {
        const connection = new GatewayConnection(context, site, webSocket, socket);
        connections.add(connection);
        webSocket.on('close', () => connections.delete(connection));
        if (!context.ingest.holds(site)) connection.close(CLOSE.unavailable);
      });
    },

    stop() {
      stopChecks();
      for (const { socket } of connections) socket.terminate();
    },
  };
}
