const CHANNEL = 'solar_monitor';

// A NOTIFY payload must stay under 8,000 bytes.
const PIECE_CHARS = 7900;
const NON_ASCII = /[\u0080-\uffff]/g;

const asciiJson = (value) =>
  JSON.stringify(value).replace(
    NON_ASCII,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Sends JSON messages of any size to every other server, in order, by LISTEN and NOTIFY. */
export class Channel {
  #outgoing = [];
  #incoming = '';
  #sending = null;

  constructor(client, { onMessage, onError }) {
    this.client = client;
    this.onMessage = onMessage;
    this.onError = onError;
  }

  async listen() {
    this.client.on('notification', ({ processId, payload }) => {
      if (processId !== this.client.processID) this.#receive(payload);
    });
    await this.client.query(`listen ${CHANNEL}`);
  }

  send(message) {
    this.#outgoing.push(message);
    this.#sending ??= this.#flush();
  }

  /** Resolves when all that was sent so far has left. */
  async flushed() {
    await this.#sending;
  }

  async #flush() {
    await new Promise(setImmediate);
    while (this.#outgoing.length > 0) {
      const text = asciiJson(this.#outgoing.splice(0));
      const count = Math.ceil(text.length / PIECE_CHARS);
      // One statement's pieces arrive together. Each says how many are still to come.
      const pieces = Array.from(
        { length: count },
        (_, index) => `${count - 1 - index}:${text.substr(index * PIECE_CHARS, PIECE_CHARS)}`,
      );
      await this.client
        .query(`select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`, [pieces])
        .catch(this.onError);
    }
    this.#sending = null;
  }

  #receive(piece) {
    this.#incoming += piece.slice(piece.indexOf(':') + 1);
    if (!piece.startsWith('0:')) return;
    const text = this.#incoming;
    this.#incoming = '';
    for (const message of JSON.parse(text)) this.onMessage(message);
  }
}
