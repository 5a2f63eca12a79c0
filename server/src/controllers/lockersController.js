import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { prepareUnlock } from '../domain/booking/unlocks.js';
import { recordLockerEvent } from '../domain/events.js';
import { foldDoorSignals } from '../domain/history.js';
import { reinstateLocker, withdrawLocker } from '../domain/locker/service.js';
import {
  changeLocker,
  changeRelaySecret,
  createLocker,
  relayAddress,
  retireLocker,
} from '../domain/locker/setup.js';
import { withLocker } from '../domain/locker/withLocker.js';
import { freeSlotsOfDay, loadOffer, slotRefusal } from '../domain/slots.js';
import { slotStartingNow, timetable } from '../domain/timetable.js';
import { listOpenBookingIdsAtLocker } from '../models/bookingLists.js';
import { findBookings } from '../models/bookings.js';
import { listEventsOfLocker } from '../models/events.js';
import { findLocker } from '../models/lockers.js';
import { orNotFound } from '../utils/Refusal.js';
import { operatorBookingView } from '../views/booking.js';
import { eventViews } from '../views/event.js';
import { operatorLockerView } from '../views/locker.js';
import { sendUnlock } from '../workflows/unlocking.js';

const compress = promisify(gzip);

/** The locker in the path, and the operator who acts on it. */
const lockerAction = (req) => ({ lockerId: req.input.id, actorId: req.user.id });

// Each version of the map is written out and compressed once.
const encodedMaps = new WeakMap();

async function encode(map) {
  const json = Buffer.from(JSON.stringify(map));
  return { json, gzipped: await compress(json) };
}

export async function showMap(req, res) {
  const map = await req.context.mapCache.read();
  if (!encodedMaps.has(map)) encodedMaps.set(map, encode(map));
  const { json, gzipped } = await encodedMaps.get(map);

  res.type('json').vary('Accept-Encoding');
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(gzipped);
  else res.send(json);
}

export async function listSlots(req, res) {
  const { db, clock } = req.context;
  const { id: lockerId, hours } = req.input;
  const offer = await loadOffer(db, { lockerId, userId: req.user.id });
  const wanted = { beach: offer.beach, hours, now: clock.now() };

  const days = timetable(wanted).map(({ date, slots }) => ({
    date,
    slots: freeSlotsOfDay(slots, offer).map((slot) => slot.times),
  }));
  const immediate = slotStartingNow(wanted);
  const startNowRefusal = slotRefusal(immediate, offer);
  res.json({ days, startNow: startNowRefusal ? null : immediate.times, startNowRefusal });
}

export async function addLocker(req, res) {
  const { db, clock, tokens, publicUrl } = req.context;
  const { requestId } = req.input;
  // The secret follows from the request id, so that a repeat is given the same address.
  const secret = requestId && tokens.fingerprint(`relay ${requestId}`).slice(0, 32);
  const { relayUrl, secretHash } = relayAddress(publicUrl, secret);

  const lockerId = await db.transaction((tx) =>
    createLocker(tx, { site: req.input, secretHash, actorId: req.user.id, now: clock.now() }),
  );
  res.json({ ...operatorLockerView(await findLocker(db, lockerId)), relayUrl });
}

export async function retire(req, res) {
  await withLocker(req.context, lockerAction(req), retireLocker);
  res.status(204).end();
}

export async function showLocker(req, res) {
  const { db } = req.context;
  const locker = operatorLockerView(orNotFound(await findLocker(db, req.input.id)));
  const bookings = await findBookings(db, await listOpenBookingIdsAtLocker(db, locker.id));
  const events = eventViews(await listEventsOfLocker(db, locker.id), locker.beach.timeZone);
  res.json({
    ...locker,
    rentals: bookings.map(operatorBookingView),
    events,
    history: foldDoorSignals(events),
  });
}

export async function editLocker(req, res) {
  await withLocker(req.context, lockerAction(req), (scope) => changeLocker(scope, req.input));
  res.json(operatorLockerView(await findLocker(req.context.db, req.input.id)));
}

export async function setService(req, res) {
  await withLocker(
    req.context,
    lockerAction(req),
    req.input.outOfService ? withdrawLocker : reinstateLocker,
  );
  res.json(operatorLockerView(await findLocker(req.context.db, req.input.id)));
}

export async function openRemotely(req, res) {
  const command = await withLocker(req.context, lockerAction(req), async (scope) => {
    if (scope.locker.onlineSince) await recordLockerEvent(scope, 'opened_remotely');
    return prepareUnlock(scope, 'operator');
  });
  await sendUnlock(req.context, command);
  res.status(204).end();
}

export async function replaceRelayUrl(req, res) {
  const { relayUrl, secretHash } = relayAddress(req.context.publicUrl);
  await withLocker(req.context, lockerAction(req), (scope) => changeRelaySecret(scope, secretHash));
  res.json({ relayUrl });
}
