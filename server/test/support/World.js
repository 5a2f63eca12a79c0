import { randomUUID } from 'node:crypto';

import { kitWithout } from '@paddlehatch/rules';

import { startMailInbox } from '../../../dev/standIns/mailInbox.js';
import { pointFrom } from '../../../dev/standIns/pointFrom.js';
import { SimulatedLocker } from '../../../dev/standIns/simulatedLocker.js';
import { createSkippingClock } from '../../../dev/standIns/skippingClock.js';
import { addOperator } from '../../src/controllers/roles.js';
import { startSession } from '../../src/controllers/signIn.js';
import { publishTerms } from '../../src/controllers/terms.js';
import { createServer } from '../../src/createServer.js';
import { accountFor } from '../../src/models/users.js';
import { createLogger } from '../../src/services/logger.js';
import { createMailer } from '../../src/services/mailer.js';
import { bodyOf, callerAt } from './callers.js';
import { FakePaymentGateway, TEST_CARDS } from './FakePaymentGateway.js';
import { eventually } from './waiting.js';

export const BEACH = {
  name: 'Cala Serena',
  lat: 39.5,
  lon: 2.75,
  timeZone: 'Europe/Madrid',
  currency: 'EUR',
  hourlyRateCents: 1200,
  opensAt: '00:00',
  closesAt: '24:00',
  operatorPhone: '+34600111222',
};
export const CARD = { number: TEST_CARDS.paid, expMonth: 12, expYear: 2040, cvc: '123' };
export const WHOLE_KIT = kitWithout([]);

/** The real server on a migrated database, with stand-ins around it and ways to fill it. */
export class World {
  servers = [];
  relays = [];
  logLines = [];
  people = 0;

  async start({
    databaseUrl,
    startAt,
    publicUrl = 'https://paddlehatch.example',
    bankUrl,
    logger,
    tokenSecret = randomUUID(),
  }) {
    this.settings = { databaseUrl, publicUrl, tokenSecret };
    this.clock = createSkippingClock(startAt);
    this.gateway = new FakePaymentGateway(bankUrl);
    this.inbox = await startMailInbox();
    this.logger =
      logger ?? createLogger({ destination: { write: (line) => this.logLines.push(line) } });
    this.server = await this.addServer();
  }

  async addServer(port = 0) {
    const { settings, gateway, clock, logger } = this;
    const mailer = createMailer({ smtpUrl: this.inbox.url, from: 'hello@paddlehatch.example' });
    const server = createServer({ settings, gateway, mailer, clock, logger });
    server.port = await server.listen(port, '127.0.0.1');
    server.url = `http://127.0.0.1:${server.port}`;
    this.servers.push(server);
    return server;
  }

  async restartServer(meanwhile) {
    await this.servers.shift().close();
    await meanwhile?.();
    this.server = await this.addServer(this.server.port);
  }

  async close() {
    this.relays.splice(0).forEach((relay) => relay.unplug());
    await Promise.all(this.servers.splice(0).map((server) => server.close()));
    await this.inbox.close();
  }

  get db() {
    return this.server.context.db;
  }

  runJobs() {
    return this.server.jobs.runOnce();
  }

  /** Lets time pass, and the timed work with it. */
  skip(milliseconds) {
    this.clock.skip(milliseconds);
    return this.runJobs();
  }

  publishTerms(version, text = `The Terms, version ${version}.`, url = undefined) {
    this.termsVersion = version;
    return publishTerms(this.server.context, { version, text, url });
  }

  async signIn(email) {
    const user = await accountFor(this.db, { email, language: 'en-GB' });
    const { token } = await startSession(this.server.context, user, this.clock.now());
    return { id: user.id, email, ...callerAt(this.server.url, token) };
  }

  async addRenter(details = {}) {
    const number = ++this.people;
    const { email = `renter${number}@example.com`, ...profile } = details;
    const renter = await this.signIn(email);
    const defaults = { name: 'Ana Ruiz', phone: `+34${612_000_000 + number}`, adults: 2 };
    const registration = { ...defaults, children: 0, termsVersion: this.termsVersion, ...profile };
    return { ...(await bodyOf(renter.put('/me/registration', registration))), ...renter };
  }

  async addOperator(email, name = 'Olga Marín') {
    await addOperator(this.server.context, { email });
    return this.addRenter({ email, name });
  }

  async addBeach(details = {}, conditions = { flag: 'green' }) {
    const { id } = await bodyOf(this.operator.post('/beaches', { ...BEACH, ...details }));
    return bodyOf(this.operator.put(`/beaches/${id}/flag`, conditions));
  }

  setFlag(flag, beach = this.beach) {
    return bodyOf(this.operator.put(`/beaches/${beach.id}/flag`, { flag }));
  }

  /** A locker with its simulated `relay`, plugged in and online. */
  async addLocker({ beach = this.beach, server = this.server, ...details } = {}) {
    const name = `Locker ${this.relays.length + 1}`;
    const site = { beachId: beach.id, name, lat: beach.lat, lon: beach.lon, ...details };
    const locker = await bodyOf(this.operator.post('/lockers', site));
    const relay = this.relayAt(locker.relayUrl, server);
    await this.lockerBecomes({ online: true, doorClosed: true }, locker);
    return { ...locker, relay };
  }

  relayAt(relayUrl, server = this.server) {
    const url = relayUrl.replace(/^.*(?=\/relay\/)/, `ws://127.0.0.1:${server.port}`);
    const relay = new SimulatedLocker(url);
    this.relays.push(relay);
    relay.plugIn();
    return relay;
  }

  /** Waits until the server has heard of these values. */
  lockerBecomes(values, { id } = this.locker) {
    return eventually(async () => {
      const locker = await this.lockerNow({ id });
      return Object.entries(values).every(([key, value]) => locker[key] === value) && locker;
    });
  }

  lockerNow({ id } = this.locker) {
    return bodyOf(this.operator.get(`/lockers/${id}`));
  }

  shutDoor(locker = this.locker) {
    locker.relay.shutDoor();
    return this.lockerBecomes({ doorClosed: true }, locker);
  }

  /** A fresh, precise position this far from the locker. */
  positionAt(metres, locker = this.locker) {
    return { ...pointFrom(locker, metres), accuracyM: 8, at: this.clock.now().toISOString() };
  }

  /** The body of POST /bookings: by default one hour at the locker, starting now. */
  order({ locker = this.locker, hours = 1, ...changes } = {}) {
    return {
      requestId: randomUUID(),
      lockerId: locker.id,
      startAt: null,
      hours,
      adults: 2,
      children: 0,
      weightConfirmed: true,
      priceCents: locker.beach.hourlyRateCents * hours,
      card: CARD,
      ...changes,
    };
  }

  /** A paid booking, with the calls that its renter can make on it from beside the locker. */
  async book({ renter = this.renter, locker = this.locker, ...changes } = {}) {
    const booking = await bodyOf(renter.post('/bookings', this.order({ locker, ...changes })));
    return this.withCalls(booking, renter, locker);
  }

  withCalls(booking, renter, locker) {
    const path = `/bookings/${booking.id}`;
    const post = (action, body) => renter.post(`${path}/${action}`, body);
    const atLocker = (body) => ({ position: this.positionAt(20, locker), ...body });
    return {
      ...booking,
      post,
      now: () => bodyOf(renter.get(path)),
      checkIn: (body) => post('check-in', atLocker(body)),
      reopen: (body) => post('reopen', atLocker(body)),
      startReturn: (body) => post('return', atLocker({ items: WHOLE_KIT, ...body })),
      upload: (...positions) => post('positions', { positions }),
      cancel: () => post('cancel'),
      report: (body) =>
        renter.post('/reports', { requestId: randomUUID(), bookingId: booking.id, ...body }),
    };
  }

  /** A booking whose renter has taken the kit and shut the door. */
  async goOut({ locker = this.locker, ...changes } = {}) {
    const booking = await this.book({ locker, ...changes });
    await bodyOf(booking.checkIn());
    await this.lockerBecomes({ doorClosed: false }, locker);
    await this.shutDoor(locker);
    return booking;
  }

  async bringBack(booking, locker = this.locker) {
    await bodyOf(booking.startReturn());
    await this.lockerBecomes({ doorClosed: false }, locker);
    await this.shutDoor(locker);
  }

  async openAlerts(kind) {
    const { alerts } = await bodyOf(this.operator.get('/alerts'));
    return alerts.filter((alert) => !kind || alert.kind === kind);
  }

  async openReports() {
    return (await bodyOf(this.operator.get('/reports'))).reports;
  }
}
