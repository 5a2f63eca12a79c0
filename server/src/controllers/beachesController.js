import { addHours } from 'date-fns/addHours';

import { changeBeach, changeFlag, createBeach } from '../domain/beaches.js';
import { closeBeach, reopenBeach } from '../domain/closures.js';
import { findBeach, findBeachWithBookings, searchBeaches } from '../models/beaches.js';
import { listEventsOfBeach } from '../models/events.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { beachView, operatorBeachView } from '../views/beach.js';
import { eventViews } from '../views/event.js';
import { afterUnlockSettles } from '../workflows/unlocking.js';

// No beach's today ends later than this.
const latestStartToday = (now) => addHours(now, 25);

export async function listBeaches(req, res) {
  const { db, clock } = req.context;
  const { search, page } = req.input;
  const now = clock.now();
  const rows = await searchBeaches(db, {
    search,
    startingBy: latestStartToday(now),
    ...pageBounds(page),
  });
  const beaches = rows.map((row) => operatorBeachView(row, now));
  res.json(paged('beaches', beaches, page));
}

export async function showBeach(req, res) {
  const { db, clock } = req.context;
  const now = clock.now();
  const row = await findBeachWithBookings(db, {
    beachId: req.input.id,
    startingBy: latestStartToday(now),
  });
  const beach = operatorBeachView(orNotFound(row), now);
  const events = await listEventsOfBeach(db, beach.id);
  res.json({ ...beach, events: eventViews(events, beach.timeZone) });
}

export async function addBeach(req, res) {
  const { db, clock } = req.context;
  const beachId = await db.transaction((tx) =>
    createBeach(tx, { details: req.input, actorId: req.user.id, now: clock.now() }),
  );
  res.json(beachView(await findBeach(db, beachId)));
}

export async function editBeach(req, res) {
  const { db, clock } = req.context;
  const { id: beachId, ...changes } = req.input;
  await db.transaction((tx) =>
    changeBeach(tx, { beachId, changes, actorId: req.user.id, now: clock.now() }),
  );
  res.json(beachView(await findBeach(db, beachId)));
}

export async function setFlag(req, res) {
  const { db, clock } = req.context;
  const { id: beachId, ...conditions } = req.input;
  await db.transaction((tx) =>
    changeFlag(tx, { beachId, conditions, actorId: req.user.id, now: clock.now() }),
  );
  res.json(beachView(await findBeach(db, beachId)));
}

export async function setClosure(req, res) {
  const { db, clock } = req.context;
  const { id: beachId, bookings: confirmedCount, ...closure } = req.input;
  await afterUnlockSettles(req.context, () =>
    db.transaction((tx) =>
      closeBeach(tx, { beachId, closure, confirmedCount, actorId: req.user.id, now: clock.now() }),
    ),
  );
  res.json(beachView(await findBeach(db, beachId)));
}

export async function liftClosure(req, res) {
  const { db, clock } = req.context;
  const beachId = req.input.id;
  await db.transaction((tx) =>
    reopenBeach(tx, { beachId, actorId: req.user.id, now: clock.now() }),
  );
  res.json(beachView(await findBeach(db, beachId)));
}
