import { standInDevice } from './standInDevice';

const PERMISSIONS = ['location', 'background', 'notifications', 'camera'];
const each = (value) => Object.fromEntries(PERMISSIONS.map((name) => [name, value]));

/** A phone to hand to the app as `device`, with what its owner can do and what they noticed. */
export class StandInPhone {
  permissions = each('askable');
  /** What the owner says when they are asked. */
  answers = each('granted');
  position = null;
  /** A fix from earlier, which the phone offers before a fresh one. */
  rememberedFix = null;
  isScreenOn = true;
  isOnline = true;
  isTracking = false;
  canTrack = true;

  notified = [];
  scheduled = new Map();
  alarms = 0;
  haptics = [];
  dialled = [];
  pagesOpened = [];
  settingsOpened = 0;

  constructor(options) {
    Object.assign(this, { languages: ['en-GB'], region: 'ES', disk: {} }, options);
    this.kill();
    this.device = standInDevice(this);
  }

  /** Ends the app's process. What is on the disk, scheduled or being tracked stays. */
  kill() {
    this.listeners = {};
  }

  listen(topic, listener) {
    const listeners = (this.listeners[topic] ??= new Set());
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  tell(topic, value) {
    return Promise.all([...(this.listeners[topic] ?? [])].map((listener) => listener(value)));
  }

  grantEverything() {
    this.permissions = each('granted');
  }

  currentFix() {
    return this.position && { accuracyM: 8, ...this.position, at: this.now() };
  }

  /** Resolves when the app has dealt with the fix. */
  moveTo(position) {
    this.position = position;
    const fix = this.currentFix();
    return Promise.all([
      this.isScreenOn && this.tell('fix', fix),
      this.isTracking && this.tell('task', [fix]),
    ]);
  }

  setScreenOn(isOn) {
    this.isScreenOn = isOn;
    return this.tell('screen', isOn);
  }

  setOnline(isOnline) {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.tell('network', isOnline);
  }

  notify(notification) {
    if (this.permissions.notifications !== 'granted') return;
    this.notified.push(notification);
    this.onNotification?.(notification);
  }

  fireDueNotifications() {
    for (const [id, notification] of this.scheduled) {
      if (notification.at > this.now()) continue;
      this.scheduled.delete(id);
      this.notify(notification);
    }
  }

  tapNotification({ link }) {
    return this.tell('tap', link);
  }

  scan(text) {
    return this.tell('scan', text);
  }

  followLink(url) {
    return this.tell('link', url);
  }
}
