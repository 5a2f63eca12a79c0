import { links } from '../utils/routes';

/** Returns `notify(id, options)`, which shows the notification of that name now, or `at` a time. */
export function createNotifier({ device, clock, t }) {
  return function notify(
    id,
    { values = {}, urgency = 'reminder', at, everySeconds, link = links.rental() } = {},
  ) {
    const title = t(`notifications.${id}.title`);
    const body = t(`notifications.${id}.body`, values);
    return device.notifications.show({
      id,
      title,
      body,
      urgency,
      link,
      everySeconds,
      at: at && clock.toPhone(at),
    });
  };
}
