import { SECOND } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { links } from '../utils/routes';
import { createNotifier } from './notifier';

const IDS = ['endingSoon', 'breakEnding', 'overdue'];
const LEAD_MS = 45 * SECOND;

function remindersFor({ endAt, phase }) {
  const before = { at: subMinutes(endAt, 15).getTime(), link: links.addTime(), values: { endAt } };
  if (phase === 'break') return [{ id: 'breakEnding', ...before }];
  return [
    { id: 'endingSoon', ...before },
    { id: 'overdue', at: addMinutes(endAt, 15).getTime(), values: { endAt } },
  ];
}

/** The reminders around a rental's end. They are scheduled, so they need no running app. */
export function createEndReminders({ device, clock, t }) {
  const notify = createNotifier({ device, clock, t });
  let scheduledFor;

  /** Takes the tracked booking, or null. */
  async function follow(booking) {
    const reminders = booking ? remindersFor(booking) : [];
    if (JSON.stringify(reminders) === scheduledFor) return;
    scheduledFor = JSON.stringify(reminders);

    await Promise.allSettled(IDS.map((id) => device.notifications.withdraw(id)));
    const ahead = reminders.filter(({ at }) => at > clock.now());
    await Promise.allSettled(ahead.map(({ id, ...reminder }) => notify(id, reminder)));
  }

  /** Android may hold a scheduled reminder back, so a fix just before its time shows it itself. */
  async function showIfDue(booking, { lastFixAt, fixAt }) {
    for (const { id, at, ...reminder } of remindersFor(booking)) {
      const isJustAhead = lastFixAt < at - LEAD_MS && at - LEAD_MS <= fixAt && fixAt < at;
      if (!isJustAhead) continue;
      await device.notifications.withdraw(id).catch(console.warn);
      await notify(id, reminder).catch(console.warn);
    }
  }

  return { follow, showIfDue };
}
