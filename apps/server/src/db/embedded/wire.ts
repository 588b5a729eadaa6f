// The little of PostgreSQL's wire protocol that the gateway needs. After the start-up packet, a
// message is a type byte, a length that counts itself, and a body.

export const typeOf = (message: Buffer): string => message.toString('latin1', 0, 1);

export function message(type: string, body: Buffer | string): Buffer {
  const bytes = Buffer.from(body);
  const head = Buffer.alloc(5, type);
  head.writeInt32BE(bytes.length + 4, 1);
  return Buffer.concat([head, bytes]);
}

export const ASK_PASSWORD = message('R', Buffer.from([0, 0, 0, 3]));
export const WELCOME = Buffer.concat([message('R', Buffer.alloc(4)), message('Z', 'I')]);
export const ROLLBACK = message('Q', 'rollback\0');

/** Cuts a stream into messages, copying a large one once however many chunks it came in. */
export class MessageReader {
  #chunks: Buffer[] = [];
  #held = 0;
  #needed = 0;

  /** The start-up packet has no type byte; an invented one lets it be read like the rest. */
  static forClient(): MessageReader {
    const reader = new MessageReader();
    reader.push(Buffer.from('^'));
    return reader;
  }

  push(chunk: Buffer): Buffer[] {
    this.#chunks.push(chunk);
    this.#held += chunk.length;
    if (this.#held < this.#needed) return [];
    let rest = this.#chunks.length === 1 ? chunk : Buffer.concat(this.#chunks);
    const messages: Buffer[] = [];
    for (;;) {
      this.#needed = rest.length < 5 ? 5 : 1 + Math.max(4, rest.readInt32BE(1));
      if (rest.length < this.#needed) break;
      messages.push(rest.subarray(0, this.#needed));
      rest = rest.subarray(this.#needed);
    }
    this.#chunks = rest.length > 0 ? [rest] : [];
    this.#held = rest.length;
    return messages;
  }
}
