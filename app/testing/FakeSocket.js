/** Stands in for WebSocket. It greets like the server, and then says only what a test tells it to. */
export class FakeSocket {
  static all = [];
  static reachable = true;

  static get newest() {
    return FakeSocket.all.at(-1);
  }

  static reset() {
    FakeSocket.all = [];
    FakeSocket.reachable = true;
  }

  sent = [];
  closed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.all.push(this);
    Promise.resolve().then(() => (FakeSocket.reachable ? this.onopen?.() : this.closeFromServer()));
  }

  send(text) {
    this.sent.push(JSON.parse(text));
    this.emit({ type: 'ready', serverTime: new Date().toISOString() });
  }

  close() {
    this.closed = true;
  }

  emit(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  closeFromServer(code = 1006) {
    this.closed = true;
    this.onclose?.({ code });
  }
}
