import { WebSocket } from 'ws';

const REDIAL_AFTER_MS = 100;

const DEVICE = 'shelly1minig4-aabbccddeeff';

const SAFE_CONFIG = {
  'switch:0': { id: 0, in_mode: 'detached', initial_state: 'off', auto_on: false },
  'input:0': { id: 0, type: 'switch', enable: true, invert: false, factory_reset: false },
  ws: { enable: true, ssl_ca: 'ca.pem' },
  wifi: { ap: { enable: false } },
  ble: { enable: true, rpc: { enable: false } },
};

/** What the locker does with an unlock. */
const BEHAVIOURS = {
  working: { answers: true, opens: true },
  lagging: { answers: true, opens: true, lags: true },
  jammed: { answers: true, opens: false },
  unacknowledged: { answers: false, opens: true },
  silent: { answers: false, opens: false },
};

/** A locker whose relay dials the server and speaks Shelly's protocol. Its door is sprung. */
export class SimulatedLocker {
  behaviour = 'working';
  lagMs = 3000;
  doorClosed = true;
  pluggedIn = false;
  unlocks = 0;
  hasPassword = true;
  greets = true;
  /** The method that it answers with an error. */
  failingMethod = null;
  #config = structuredClone(SAFE_CONFIG);
  #redialTimer;

  constructor(url) {
    this.url = url;
  }

  plugIn() {
    if (!this.pluggedIn) this.#dial();
    this.pluggedIn = true;
  }

  unplug() {
    this.pluggedIn = false;
    clearTimeout(this.#redialTimer);
    this.socket?.removeAllListeners('close').terminate();
  }

  openDoor() {
    this.#moveDoor(false);
  }

  shutDoor() {
    this.#moveDoor(true);
  }

  loseContact() {
    this.#moveDoor(null);
  }

  configure(component, settings) {
    Object.assign(this.#config[component], settings);
    this.#notify('NotifyEvent', { events: [{ component, event: 'config_changed' }] });
  }

  #dial() {
    this.socket = new WebSocket(this.url);
    this.socket.on('open', () => {
      if (this.greets) this.#notify('NotifyFullStatus', this.#doorStatus());
    });
    this.socket.on('message', (data) => this.#answer(JSON.parse(data)));
    // A failure also closes the socket, and the relay simply dials again.
    this.socket.on('error', () => {});
    this.socket.on('close', () => {
      this.#redialTimer = setTimeout(() => this.#dial(), REDIAL_AFTER_MS);
    });
  }

  #answer({ id, src: dst, method, params }) {
    if (method === this.failingMethod) {
      this.#send({ id, dst, error: { code: -108, message: 'Resource exhausted' } });
    } else if (method === 'Shelly.GetDeviceInfo') {
      this.#send({ id, dst, result: { id: DEVICE, gen: 4, auth_en: this.hasPassword } });
    } else if (method === 'Input.GetStatus' && params.id === 0) {
      this.#send({ id, dst, result: this.#doorStatus()['input:0'] });
    } else if (method === 'Shelly.GetConfig') {
      this.#send({ id, dst, result: this.#config });
    } else if (method === 'Switch.Set' && params.on && params.toggle_after > 0) {
      this.#pulse({ id, dst, result: { was_on: false } });
    } else {
      this.#send({ id, dst, error: { code: 404, message: `No handler for ${method}` } });
    }
  }

  #pulse(reply) {
    const { answers, opens, lags } = BEHAVIOURS[this.behaviour];
    const release = () => {
      if (answers) this.#send(reply);
      if (opens) this.openDoor();
    };
    this.unlocks += 1;
    if (lags) setTimeout(release, this.lagMs);
    else release();
  }

  #moveDoor(doorClosed) {
    if (this.doorClosed === doorClosed) return;
    this.doorClosed = doorClosed;
    this.#notify('NotifyStatus', this.#doorStatus());
  }

  #doorStatus() {
    return { 'input:0': { id: 0, state: this.doorClosed } };
  }

  #notify(method, params) {
    this.#send({ dst: 'ws', method, params: { ts: Date.now() / 1000, ...params } });
  }

  #send(frame) {
    if (this.socket?.readyState !== WebSocket.OPEN) return;
    this.socket.send(JSON.stringify({ src: DEVICE, ...frame }));
  }
}
