import {
  DEFAULT_EMERGENCY_PHONE,
  DEFAULT_MAX_DISTANCE_M,
  FLAG_MATTERS_HOURS,
  isCurrencySupported,
  metresBetween,
} from '@paddlehatch/rules';
import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

import {
  findBeachByRequest,
  insertBeach,
  lockBeach,
  updateBeach,
  updateFlag,
} from '../models/beaches.js';
import { listLockersOnBeach } from '../models/lockers.js';
import { queueMailToBooked } from '../models/mails.js';
import { knownTimeZone } from '../utils/beachTime.js';
import { InputRefusal, orNotFound } from '../utils/Refusal.js';
import { MAX_LOCKER_FROM_BEACH_M, requireCurrentVersion } from './editing.js';
import { recordAndPublish } from './events.js';

const DEFAULTS = {
  maxDistanceM: DEFAULT_MAX_DISTANCE_M,
  emergencyPhone: DEFAULT_EMERGENCY_PHONE,
  notes: '',
};

function withKnownZoneAndCurrency(beach) {
  const timeZone = knownTimeZone(beach.timeZone);
  if (!timeZone) throw new InputRefusal('time_zone_unknown', { field: 'timeZone' });
  if (!Intl.supportedValuesOf('currency').includes(beach.currency)) {
    throw new InputRefusal('currency_unknown', { field: 'currency' });
  }
  if (!isCurrencySupported(beach.currency)) {
    throw new InputRefusal('currency_unsupported', { field: 'currency' });
  }
  return { ...beach, timeZone };
}

/** Returns the new beach's id. Whatever is sent again under its request id replaces it. */
export async function createBeach(tx, { details, actorId, now }) {
  const beach = withKnownZoneAndCurrency({ ...DEFAULTS, ...details });
  const added = await insertBeach(tx, { beach, now });
  if (added) {
    await recordAndPublish(tx, { kind: 'added', beachId: added.id, actorId, now });
    return added.id;
  }

  const { id: beachId } = await findBeachByRequest(tx, details.requestId);
  await changeBeach(tx, { beachId, changes: details, actorId, now });
  return beachId;
}

/** What `changes` leaves out stays as it was. */
export async function changeBeach(tx, { beachId, changes, actorId, now }) {
  const beach = orNotFound(await lockBeach(tx, beachId));
  requireCurrentVersion(beach, changes);
  for (const locker of await listLockersOnBeach(tx, beachId)) {
    const distanceM = metresBetween(changes, locker);
    if (distanceM > MAX_LOCKER_FROM_BEACH_M) {
      throw new InputRefusal('beach_far_from_lockers', { field: 'lat', distanceM });
    }
  }

  await updateBeach(tx, withKnownZoneAndCurrency({ ...beach, ...changes }));
  await recordAndPublish(tx, { kind: 'edited', beachId, actorId, now });
}

/** Wind that `conditions` leaves out stays as it was, with its own time. */
export async function changeFlag(tx, { beachId, conditions, actorId, now }) {
  const beach = orNotFound(await lockBeach(tx, beachId));
  const { flag, windKn = null, gustsKn = null } = conditions;
  const hasWind = 'windKn' in conditions || 'gustsKn' in conditions;
  const wind = hasWind ? { windKn, gustsKn, windUpdatedAt: now } : {};

  await updateFlag(tx, { ...beach, ...conditions, ...wind, flagLapsed: !actorId, now });
  await recordAndPublish(tx, { kind: 'flag_set', details: { flag }, beachId, actorId, now });

  if ((flag === 'green') === (beach.flag === 'green')) return;
  const kind = flag === 'green' ? 'flag_restored' : 'flag_lowered';
  await queueMailToBooked(tx, {
    kind,
    beachId,
    startingBy: addHours(now, FLAG_MATTERS_HOURS),
    now,
  });
}

/** Turns the flag yellow, unless an operator has set it since `setAt`. */
export async function lapseFlag(tx, { beachId, setAt, now }) {
  const beach = await lockBeach(tx, beachId);
  if (isAfter(beach.flagUpdatedAt, setAt)) return;
  await changeFlag(tx, { beachId, conditions: { flag: 'yellow' }, now });
}
