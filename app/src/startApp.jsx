import { chooseLocale, createTranslator } from '@paddlehatch/rules';
import { registerRootComponent } from 'expo';

import { createApi } from './api';
import { createServerClock } from './api/serverClock';
import { createTokenStorage } from './api/tokenStorage';
import { App } from './App';
import { DEFAULT_TIMEOUTS } from './config/timeouts';
import en from './locales/en.json';
import es from './locales/es.json';
import { storeBooking } from './queries/bookingCache';
import { refetchOffers } from './queries/payments';
import { createQueryCache } from './queries/queryCache';
import { createCheckout } from './stores/checkout';
import { createDrafts } from './stores/drafts';
import { createScans } from './stores/scans';
import { createSession } from './stores/session';
import { createTicker } from './stores/ticker';
import { createUiStore } from './stores/uiStore';
import { createBookingReminders } from './tracking/bookingReminders';
import { createTracker } from './tracking/tracker';
import { createVoice } from './tracking/voice';
import { createDoubleTapGuard } from './utils/doubleTap';

/** Builds the app on this device, and gives its root component. Nothing needs to be mounted. */
export function startApp({ device, serverUrl, timeouts = DEFAULT_TIMEOUTS }) {
  const i18n = createTranslator({ en, es }, chooseLocale(device.system.preferences().languages));
  const { t } = i18n;
  const tokens = createTokenStorage(device);
  const clock = createServerClock(device);
  const onTokenRefused = () => session.lapse();

  const api = createApi({ serverUrl, device, tokens, clock, i18n, timeouts, onTokenRefused });
  const voice = createVoice({ device, language: i18n.language });
  const tracker = createTracker({ device, api, clock, voice, timeouts, t });
  const queryCache = createQueryCache(device);
  const drafts = createDrafts({ storage: device.storage, timeouts });
  const checkout = createCheckout({
    device,
    api,
    t,
    onPaid: (booking) => storeBooking({ queryCache, tracker }, booking),
    onRefused: () => refetchOffers(queryCache.client),
  });
  const scans = createScans({ storage: device.storage, clock });
  const reminders = createBookingReminders({ device, clock, t });
  const session = createSession({
    device,
    drafts,
    checkout,
    scans,
    reminders,
    api,
    tokens,
    clock,
    tracker,
    queryCache,
  });
  const uiStore = createUiStore();

  // Android may end the app as soon as the task is done, which would cut an alarm short.
  device.location.defineTask((fixes) => tracker.receiveFixes(fixes).then(voice.finished));
  device.screen.watch(tracker.syncTracking);
  device.notifications.prepare({ alarm: t('channels.alarm'), reminder: t('channels.reminder') });

  const services = {
    device,
    serverUrl,
    timeouts,
    i18n,
    tokens,
    clock,
    api,
    tracker,
    queryCache,
    session,
    uiStore,
    drafts,
    checkout,
    scans,
    reminders,
    voice,
    ticker: createTicker({ clock, timeouts }),
    isSecondTap: createDoubleTapGuard(timeouts),
  };
  function Root() {
    return <App services={services} />;
  }
  registerRootComponent(Root);
  return Root;
}
