import type { ServerMessage, Topic } from '@carpool/contract/live';
import type { WebSocket } from 'ws';

/** A socket that has let this much pile up is not reading. It refetches if it comes back. */
const MAX_BUFFERED_BYTES = 256 * 1024;

const encode = (message: ServerMessage): Buffer => Buffer.from(JSON.stringify(message));

function write(socket: WebSocket, bytes: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(bytes, { binary: false });
}

export const send = (socket: WebSocket, message: ServerMessage): void =>
  write(socket, encode(message));

/** Which of this process's sockets hear which topics. */
export class Hub {
  readonly #members = new Map<string, Set<WebSocket>>();

  join(topic: string, socket: WebSocket): void {
    this.#members.set(topic, (this.#members.get(topic) ?? new Set()).add(socket));
  }

  leave(topic: string, socket: WebSocket): void {
    const members = this.#members.get(topic);
    members?.delete(socket);
    if (members?.size === 0) this.#members.delete(topic);
  }

  members(topic: string): Iterable<WebSocket> {
    return this.#members.get(topic) ?? [];
  }

  /** Serialises once, and reaches each socket once however many of the topics it hears. */
  broadcast(topics: Topic[], message: ServerMessage): void {
    const bytes = encode(message);
    const groups = topics.flatMap((topic) => this.#members.get(topic) ?? []);
    const sockets = groups.length > 1 ? new Set(groups.flatMap((group) => [...group])) : groups[0];
    for (const socket of sockets ?? []) write(socket, bytes);
  }
}
