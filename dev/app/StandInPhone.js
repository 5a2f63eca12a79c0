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
  battery = 0.8;
  heading = null;
  /** How far the receiver's stamps are from the phone's own clock. */
  fixOffsetMs = 0;

  notified = [];
  scheduled = new Map();
  tray = new Map();
  /** Each tone that was played and each text that was spoken. */
  sounds = [];
  shared = [];
  haptics = [];
  dialled = [];
  pagesOpened = [];
  settingsOpened = 0;
  question = null;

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
    return this.position && { accuracyM: 8, ...this.position, at: this.now() + this.fixOffsetMs };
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
    this.tray.set(notification.id, notification);
    this.onNotification?.(notification);
  }

  fireDueNotifications() {
    for (const [id, notification] of this.scheduled) {
      if (notification.at > this.now()) continue;
      if (notification.everySeconds) {
        notification.at = this.now() + notification.everySeconds * 1000;
      } else this.scheduled.delete(id);
      this.notify(notification);
    }
  }

  /** As on Android, timers run only while the app is on screen. */
  async runTimers() {
    if (this.isScreenOn) await this.tell('timer');
  }

  get alarms() {
    return this.sounds.filter((sound) => sound === 'alarm').length;
  }

  onQuestion(question) {
    this.question = question;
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
