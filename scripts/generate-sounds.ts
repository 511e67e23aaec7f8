import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = 1.2;
const PEAK_AMPLITUDE = 0.9;
const ATTACK_SECONDS = 0.004;

// A rising major triad. Watch speakers reproduce little below 1 kHz.
const NOTES = [
  { startSeconds: 0, frequencyHz: 1318.5, decaySeconds: 0.07 },
  { startSeconds: 0.13, frequencyHz: 1568, decaySeconds: 0.07 },
  { startSeconds: 0.26, frequencyHz: 2093, decaySeconds: 0.16 },
];

function getChimeAmplitude(timeSeconds: number): number {
  let amplitude = 0;
  for (const { startSeconds, frequencyHz, decaySeconds } of NOTES) {
    const elapsedSeconds = Math.max(0, timeSeconds - startSeconds);
    const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-elapsedSeconds / decaySeconds);
    const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
    amplitude += envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
  }
  return amplitude;
}

/** Encodes samples in the range -1 to 1 as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples, (sample) => Math.round(sample * 0x7fff)).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const chime = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, sampleIndex) =>
  getChimeAmplitude(sampleIndex / SAMPLE_RATE_HZ),
);
const gain = PEAK_AMPLITUDE / Math.max(...chime.map(Math.abs));
const alertWav = encodeWav(chime.map((sample) => sample * gain));

writeFileSync('assets/rest_alert.wav', alertWav);
writeFileSync('modules/rest-timer/android/src/main/res/raw/rest_alert.wav', alertWav);
writeFileSync('assets/silence.wav', encodeWav(new Array<number>(SAMPLE_RATE_HZ / 2).fill(0)));
