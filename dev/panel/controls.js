import { setTimeout as sleep } from 'node:timers/promises';

import { doorLink, MINUTE, pointFrom } from '@paddlehatch/rules';

import { addSampleBooking } from '../sample/sampleDay.js';

/** What the panel and the screenshots can do to the world. The phone stands at one locker. */
export function createControls({ world, link, otherRenter }) {
  const settings = { metres: 35, accuracyM: 8, usesOwnGps: false, lockerId: world.locker.id };
  const locker = () => world.lockers.find(({ id }) => id === settings.lockerId);
  let ahead = world.clock.now() - Date.now();

  const actions = {
    standAt: (lockerId) => (settings.lockerId = lockerId),
    move: (metres) => (settings.metres = metres),
    setAccuracy: (accuracyM) => (settings.accuracyM = accuracyM),
    setOwnGps: (usesOwnGps) => (settings.usesOwnGps = usesOwnGps),
    setOnline: (isOnline) => (isOnline ? link.restore() : link.cut()),
    setDoorClosed: (isClosed) => (isClosed ? locker().relay.shutDoor() : locker().relay.openDoor()),
    setFlag: (flag) => world.operator.put(`/beaches/${locker().beachId}/flag`, { flag }),
    setOtherRenter: otherRenter.setMode,
    bookAgain: () => addSampleBooking(world),

    setBehaviour(behaviour) {
      const { relay } = locker();
      if (behaviour === 'unplugged') return relay.unplug();
      relay.behaviour = behaviour;
      relay.plugIn();
    },

    async skipMinutes(minutes) {
      ahead += minutes * MINUTE;
      world.clock.advance(minutes * MINUTE);
      await otherRenter.upload();
      await world.runJobs();
      // The preview's clock follows the next time that it asks for `phoneState`.
      await sleep(700);
    },
  };

  const phoneState = () => ({
    position: { ...pointFrom(locker(), settings.metres), accuracyM: settings.accuracyM },
    usesOwnGps: settings.usesOwnGps,
    doorLink: doorLink(world.settings.publicUrl, locker().code),
    isOnline: link.isUp,
    ahead,
  });

  /** For each action that sets something, the value that it has now. */
  async function currentValues() {
    const { relay } = locker();
    return {
      standAt: settings.lockerId,
      move: settings.metres,
      setAccuracy: settings.accuracyM,
      setOwnGps: settings.usesOwnGps,
      setOnline: link.isUp,
      setOtherRenter: otherRenter.mode(),
      setDoorClosed: relay.doorClosed,
      setBehaviour: relay.pluggedIn ? relay.behaviour : 'unplugged',
      setFlag: (await locker().reload()).beach.flag,
    };
  }

  return { actions, phoneState, currentValues };
}
