import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

const TONES = {
  alarm: {
    file: require('../../assets/alarm.wav'),
    durationMs: 6000,
    vibration: [0, 800, 300, 800, 300, 800],
  },
  warning: { file: require('../../assets/warning.wav'), durationMs: 2000, vibration: [0, 400] },
};
const players = new Map();

export const haptics = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Played as audio as well as notified, because a muted iPhone silences notifications. */
export const alarm = {
  /** Resolves when the tone, 'alarm' or 'warning', has ended. */
  async play(tone) {
    const { file, durationMs, vibration } = TONES[tone];
    Vibration.vibrate(vibration);
    // iOS refuses to start audio off screen unless it mixes with others.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });

    if (!players.has(tone)) players.set(tone, createAudioPlayer(file));
    await players.get(tone).seekTo(0);
    players.get(tone).play();
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  },
  silence() {
    Vibration.cancel();
    for (const player of players.values()) player.pause();
  },
};
