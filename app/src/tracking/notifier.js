import { links } from '../utils/routes';

/** Returns `notify(name, options)`, which shows the notification of that name now, or `at` a time. */
export function createNotifier({ device, clock, t }) {
  return function notify(
    name,
    { id = name, values = {}, urgency = 'reminder', at, everySeconds, link = links.rental() } = {},
  ) {
    const title = t(`notifications.${name}.title`);
    const body = t(`notifications.${name}.body`, values);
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
