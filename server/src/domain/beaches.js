import {
  DEFAULT_EMERGENCY_PHONE,
  DEFAULT_MAX_DISTANCE_M,
  isCurrencySupported,
} from '@paddlehatch/rules';
import { isAfter } from 'date-fns/isAfter';

import { insertBeach, lockBeach, updateBeach, updateFlag } from '../models/beaches.js';
import { knownTimeZone } from '../utils/beachTime.js';
import { InputRefusal, orNotFound } from '../utils/Refusal.js';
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

/** Returns the new beach's id. */
export async function createBeach(tx, { details, actorId, now }) {
  const beach = withKnownZoneAndCurrency({ ...DEFAULTS, ...details });
  const { id: beachId } = await insertBeach(tx, { beach, now });
  await recordAndPublish(tx, { kind: 'added', beachId, actorId, now });
  return beachId;
}

/** What `changes` leaves out stays as it was. */
export async function changeBeach(tx, { beachId, changes, actorId, now }) {
  const beach = orNotFound(await lockBeach(tx, beachId));
  await updateBeach(tx, withKnownZoneAndCurrency({ ...beach, ...changes }));
  await recordAndPublish(tx, { kind: 'edited', beachId, actorId, now });
}

/** Weather that `conditions` leaves out stays as it was. */
export async function changeFlag(tx, { beachId, conditions, actorId, now }) {
  const beach = orNotFound(await lockBeach(tx, beachId));
  await updateFlag(tx, { ...beach, ...conditions, flagLapsed: !actorId, now });
  const details = { flag: conditions.flag };
  await recordAndPublish(tx, { kind: 'flag_set', details, beachId, actorId, now });
}

/** Turns the flag yellow, unless an operator has set it since `setAt`. */
export async function lapseFlag(tx, { beachId, setAt, now }) {
  const beach = await lockBeach(tx, beachId);
  if (isAfter(beach.flagUpdatedAt, setAt)) return;
  await changeFlag(tx, { beachId, conditions: { flag: 'yellow' }, now });
}
