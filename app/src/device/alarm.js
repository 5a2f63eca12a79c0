import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

const SOUND_DURATION_MS = 6000;
let player;
let playing = Promise.resolve();

export const haptics = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Played as audio as well as notified, because a muted iPhone silences notifications. */
export const alarm = {
  async sound() {
    Vibration.vibrate([0, 800, 300, 800, 300, 800]);
    // iOS refuses to start audio off screen unless it mixes with others.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    player ??= createAudioPlayer(require('../../assets/alarm.wav'));
    await player.seekTo(0);
    player.play();
    playing = new Promise((resolve) => setTimeout(resolve, SOUND_DURATION_MS));
  },

  finished: () => playing,

  silence() {
    Vibration.cancel();
    player?.pause();
  },
};
