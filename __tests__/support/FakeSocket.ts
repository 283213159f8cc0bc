export class FakeSocket {
  sentFrames = [];
  isClosed = false;
  onmessage = null;
  onclose = null;

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  emitFrame(type, data = {}) {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}
