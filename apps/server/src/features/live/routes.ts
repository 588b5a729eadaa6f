import { LIVE_PATH, MAX_CLIENT_MESSAGE_BYTES } from '@carpool/contract/live';
import websocket from '@fastify/websocket';
import type { WebSocket } from 'ws';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import { liveEvent } from '../../platform/store';
import { sessionsEnded, survivingSessions } from '../accounts/service';
import { claimTopic, Connection, SWEEP_EVERY_MS, TRY_AGAIN_LATER } from './connection';
import { Hub, send } from './hub';

export function liveFeature(platform: Platform): Feature & { openSockets(): number } {
  const { bus, config, store } = platform;
  const hub = new Hub();
  const connections = new Map<WebSocket, Connection>();

  bus.on(liveEvent, ({ topics, message }) => hub.broadcast(topics, message));
  bus.on(sessionsEnded, async ({ userId }) => {
    for (const socket of [...hub.members(claimTopic(userId))]) {
      await connections.get(socket)?.recheck();
    }
  });
  bus.onConnect(async () => {
    // A sign-out may be among the events that were missed.
    const open = [...connections];
    const sessionIds = open.flatMap(([, { sessionId }]) => sessionId ?? []);
    const surviving = await survivingSessions(store.db, sessionIds);
    for (const [socket, connection] of open) {
      if (!surviving.has(connection.sessionId ?? '')) await connection.recheck();
      send(socket, { type: 'resync' });
    }
  });

  return {
    handlers: {},
    openSockets: () => connections.size,
    jobs: [
      {
        name: 'drop silent sockets',
        everyMs: SWEEP_EVERY_MS,
        run: () => Promise.resolve(connections.forEach((connection) => connection.sweep())),
      },
    ],
    async plugin(app) {
      await app.register(websocket, {
        options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
        // Waiting for phones to answer a close would hold up the shutdown; they reconnect anyway.
        preClose: () => Promise.resolve(connections.forEach((_, socket) => socket.terminate())),
      });
      app.get(LIVE_PATH, { websocket: true }, (socket) => {
        if (connections.size >= config.MAX_SOCKETS) return socket.close(TRY_AGAIN_LATER);
        connections.set(socket, new Connection(socket, hub, platform));
        socket.on('close', () => connections.delete(socket));
      });
    },
  };
}
