import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as WebBrowser from 'expo-web-browser';
import { Alert, AppState, Share } from 'react-native';

export const screen = {
  // iOS is 'inactive' under its own prompts, while the app is still there to be seen.
  isOn: () => ['active', 'inactive'].includes(AppState.currentState),

  watch(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onChange(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const browser = {
  open: (url) => WebBrowser.openBrowserAsync(url),
  /** Closes by itself when the server's page hands back to the app. */
  openBankCheck: (url) => WebBrowser.openAuthSessionAsync(url, 'paddlehatch://payment-return'),
};

export const system = {
  now: () => Date.now(),
  newId: () => randomUUID(),
  /** Returns `stop`. Android stops timers while the app is off screen. */
  every(intervalMs, onTick) {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
  /** The system's own dialog, for a choice that loses something. */
  confirm({ title, body, cancelLabel, confirmLabel, onConfirm }) {
    Alert.alert(title, body, [
      { text: cancelLabel, style: 'cancel' },
      { text: confirmLabel, style: 'destructive', onPress: onConfirm },
    ]);
  },
  share: (message) => Share.share({ message }),
  call: (number) => Linking.openURL(`tel:${number}`),
  openSettings: () => Linking.openSettings(),

  preferences() {
    const locales = getLocales();
    return {
      languages: locales.map((locale) => locale.languageTag),
      region: locales[0].regionCode ?? undefined,
      currency: locales[0].currencyCode ?? '',
      timeZone: getCalendars()[0].timeZone ?? '',
    };
  },

  /** The link that started the app, or null. */
  launchLink: () => Linking.getInitialURL(),

  watchLinks(onLink) {
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
