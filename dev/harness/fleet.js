import { pointFrom } from '@paddlehatch/rules';

import { SimulatedLocker } from '../standIns/simulatedLocker.js';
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

const SHORT_ANSWER_MS = 200;

export async function addBeach(world, details = {}, conditions = { flag: 'green' }) {
  const { id } = await world.operator.post('/beaches', { ...BEACH, ...details });
  const beach = await world.operator.put(`/beaches/${id}/flag`, conditions);
  return {
    ...beach,
    setFlag: (flag) => world.operator.put(`/beaches/${id}/flag`, { flag }),
    edit: (changes) => world.operator.put(`/beaches/${id}`, { ...BEACH, ...details, ...changes }),
  };
}

/** Returns a locker whose simulated `relay` is plugged in and online. */
export async function addLocker(world, { beach = world.beach, server, ...details } = {}) {
  const added = await world.operator.post('/lockers', {
    beachId: beach.id,
    name: `Locker ${world.relays.length + 1}`,
    lat: beach.lat,
    lon: beach.lon,
    ...details,
  });
  const locker = withLockerCalls(world, added, connectRelay(world, added.relayUrl, server));
  await locker.waitFor({ online: true, doorClosed: true });
  return locker;
}

export function connectRelay(world, relayUrl, server = world.server) {
  const relay = new SimulatedLocker(`ws://127.0.0.1:${server.port}${new URL(relayUrl).pathname}`);
  world.relays.push(relay);
  relay.plugIn();
  return relay;
}

/** Each call that acts on the relay resolves once the server has heard of it. */
export function withLockerCalls(world, locker, relay) {
  const reload = () => world.operator.get(`/lockers/${locker.id}`);

  function waitFor(values) {
    return eventually(async () => {
      const current = await reload();
      return Object.entries(values).every(([key, value]) => current[key] === value) && current;
    });
  }

  return {
    ...locker,
    relay,
    reload,
    waitFor,
    openDoor() {
      relay.openDoor();
      return waitFor({ doorClosed: false });
    },
    shutDoor() {
      relay.shutDoor();
      return waitFor({ doorClosed: true });
    },
    unplug() {
      relay.unplug();
      return waitFor({ online: false });
    },
    plugIn() {
      relay.plugIn();
      return waitFor({ online: true, doorClosed: relay.doorClosed });
    },
    /** The relay ignores unlocks from now on, so the server need not wait long for them. */
    goSilent() {
      relay.behaviour = 'silent';
      world.timeouts.relayAnswerMs = SHORT_ANSWER_MS;
    },
    setOutOfService: (outOfService) =>
      world.operator.put(`/lockers/${locker.id}/service`, { outOfService }),
    /** A fresh, precise position this far from the locker. */
    positionAt: (metres) => ({
      ...pointFrom(locker, metres),
      accuracyM: 8,
      at: world.clock.now().toISOString(),
    }),
  };
}
