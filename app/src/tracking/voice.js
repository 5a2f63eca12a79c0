/** The phone is in a dry bag, so each alert is a tone and then words. */
export function createVoice({ device, language }) {
  let latest = null;
  let sounding = Promise.resolve();

  async function playThenSay(announcement) {
    // iOS may refuse to start audio off screen. The notification sounds either way.
    await device.alarm.play(announcement.tone).catch(() => {});
    if (announcement === latest) await device.speech.say(announcement.text, language);
  }

  return {
    announce(tone, text) {
      latest = { tone, text };
      sounding = playThenSay(latest).catch(console.warn);
    },
    finished: () => sounding,
    silence() {
      latest = null;
      device.alarm.silence();
      device.speech.stop();
    },
  };
}
