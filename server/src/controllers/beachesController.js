import { changeBeach, changeFlag, createBeach } from '../domain/beaches.js';
import { findBeach, searchBeaches } from '../models/beaches.js';
import { listEventsOfBeach } from '../models/events.js';
import { pageBounds, paged } from '../utils/paging.js';
import { orNotFound } from '../utils/Refusal.js';
import { beachView, operatorBeachView } from '../views/beach.js';
import { eventViews } from '../views/event.js';

export async function listBeaches(req, res) {
  const { search, page } = req.input;
  const rows = await searchBeaches(req.context.db, { search, ...pageBounds(page) });
  res.json(paged('beaches', rows.map(operatorBeachView), page));
}

export async function showBeach(req, res) {
  const { db } = req.context;
  const beach = operatorBeachView(orNotFound(await findBeach(db, req.input.id)));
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
