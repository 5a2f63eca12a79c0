import * as Speech from 'expo-speech';

import { waitAtMost } from '../utils/waitAtMost';

// Android's speech shuts down with the activity, and then never says that it is done.
const LONGEST_SPEECH_MS = 10_000;

export const speech = {
  /** Resolves when it has been said. */
  say(text, language) {
    const said = new Promise((resolve) => {
      Speech.speak(text, { language, onDone: resolve, onStopped: resolve, onError: resolve });
    });
    return waitAtMost(LONGEST_SPEECH_MS, said);
  },
  stop: () => Speech.stop(),
};
