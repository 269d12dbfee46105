import type {Socket, SocketOptions} from '../../src/shared/services';

/** A socket that stays connecting until the test calls `open`. */
export class FakeSocket implements Socket {
  isClosed = false;

  constructor(readonly options: SocketOptions) {}

  open() {
    this.options.onOpen();
  }

  receive(message: object) {
    this.options.onMessage(JSON.stringify(message));
  }

  close() {
    if (!this.isClosed) {
      this.isClosed = true;
      this.options.onClose();
    }
  }
}
