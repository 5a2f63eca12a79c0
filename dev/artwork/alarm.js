const RATE = 16_000;
const SECONDS = 6;
const WHOOPS_PER_SECOND = 2;

// A phone's speaker is loudest in this range, and the sea is not.
const [LOW_HZ, HIGH_HZ] = [1500, 3200];

/** A rising whoop, as 16-bit mono WAV. */
export function alarmWav() {
  const samples = Buffer.alloc(RATE * SECONDS * 2);
  let phase = 0;
  for (let index = 0; index < RATE * SECONDS; index += 1) {
    const progress = ((index * WHOOPS_PER_SECOND) / RATE) % 1;
    const volume = Math.max(0, Math.min(1, progress * 50, (0.85 - progress) * 50));
    phase += (2 * Math.PI * (LOW_HZ + (HIGH_HZ - LOW_HZ) * progress)) / RATE;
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
