const RATE = 16_000;
/** A rising whoop, twice a second. A phone's speaker is loudest in this range, and the sea is not. */
export function alarmWav() {
  return toneWav({ seconds: 6, beatsPerSecond: 2, hertzAt: (progress) => 1500 + 1700 * progress });
}

/** Level beeps, which cannot be taken for the alarm. */
export function warningWav() {
  return toneWav({
    seconds: 2,
    beatsPerSecond: 1.5,
    hertzAt: (progress) => (progress < 0.4 ? 2000 : 1600),
  });
}

/** 16-bit mono. `hertzAt` takes how far a beat has got, from 0 to 1. */
function toneWav({ seconds, beatsPerSecond, hertzAt }) {
  const samples = Buffer.alloc(RATE * seconds * 2);
  let phase = 0;
  for (let index = 0; index < RATE * seconds; index += 1) {
    const progress = ((index * beatsPerSecond) / RATE) % 1;
    const volume = Math.max(0, Math.min(1, progress * 50, (0.85 - progress) * 50));
    phase += (2 * Math.PI * hertzAt(progress)) / RATE;
    samples.writeInt16LE(Math.round(32_000 * volume * Math.sin(phase)), index * 2);
  }

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // the length of this part
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
