import { EventEmitter } from 'node:events';

class MockSocket extends EventEmitter {
  io = new EventEmitter();
  active = true;

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
  }
}

let latestSocket: MockSocket;

/** Replaces `io` of socket.io-client. */
export function io() {
  latestSocket = new MockSocket();
  return latestSocket;
}

export function getSocket() {
  return latestSocket;
}
