import {
  beachById,
  beachWithAfloat,
  insertBeach,
  pageOfBeaches,
  saveBeach,
  saveFlag,
} from '../models/beaches.js';
import { eventsOfBeach, logEvent } from '../models/events.js';
import { knownTimeZone } from '../utils/beachTime.js';
import { paged } from '../utils/paging.js';
import { InputRefusal, orNotFound } from '../utils/Refusal.js';

export async function listBeaches({ db }, query) {
  return paged('beaches', await pageOfBeaches(db, query), query.page);
}

export async function inspectBeach({ db }, { id }) {
  const beach = orNotFound(await beachWithAfloat(db, id));
  return { ...beach, events: await eventsOfBeach(db, id, beach.timeZone) };
}

function withKnownZoneAndCurrency(beach) {
  const timeZone = knownTimeZone(beach.timeZone);
  if (!timeZone) throw new InputRefusal('time_zone_unknown', { field: 'timeZone' });
  if (!Intl.supportedValuesOf('currency').includes(beach.currency)) {
    throw new InputRefusal('currency_unknown', { field: 'currency' });
  }
  return { ...beach, timeZone };
}

/** `write(tx, now)` gives the beach that it wrote. The change is logged and announced. */
function changeBeach({ db, clock }, caller, event, write) {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const { id } = orNotFound(await write(tx, now));
    await logEvent(tx, { ...event, beachId: id, actorId: caller.id, now });
    return beachById(tx, id);
  });
}

export function addBeach(context, beach, caller) {
  return changeBeach(context, caller, { kind: 'added' }, (tx, now) =>
    insertBeach(tx, withKnownZoneAndCurrency(beach), now),
  );
}

export function editBeach(context, beach, caller) {
  return changeBeach(context, caller, { kind: 'edited' }, (tx) =>
    saveBeach(tx, withKnownZoneAndCurrency(beach)),
  );
}

/** Weather that is left out stays as it was. */
export function setFlag(context, change, caller) {
  const event = { kind: 'flag_set', details: { flag: change.flag } };
  return changeBeach(context, caller, event, async (tx, now) => {
    const beach = orNotFound(await beachById(tx, change.id));
    await saveFlag(tx, { ...beach, ...change }, now);
    return beach;
  });
}
