const SAMPLES_PER_S = 44_100;
const FULL_SCALE = 32_767;

/** A 16-bit mono WAV of `wave`, which maps a time in seconds to a level from -1 to 1. */
export function renderWav(seconds, wave) {
  const count = Math.round(seconds * SAMPLES_PER_S);
  const samples = Buffer.alloc(count * 2);
  for (let i = 0; i < count; i++) {
    samples.writeInt16LE(Math.round(wave(i / SAMPLES_PER_S) * FULL_SCALE), i * 2);
  }

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // length of the format block
  header.writeUInt16LE(1, 20); // uncompressed
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLES_PER_S, 24);
  header.writeUInt32LE(SAMPLES_PER_S * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
