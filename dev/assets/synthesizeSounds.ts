// Writes the tap tick and the mala bell as sums of decaying sine waves.
import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

interface Overtone {
  frequencyHz: number;
  amplitude: number;
  decaySeconds: number;
}

const SAMPLE_RATE_HZ = 22_050;
const MAX_SAMPLE_VALUE = 32_767;
/** A short fade at each end prevents a click. */
const FADE_SECONDS = 0.003;

function writeSound(name: string, durationSeconds: number, overtones: Overtone[]): void {
  const samples = Array.from(
    { length: Math.round(durationSeconds * SAMPLE_RATE_HZ) },
    (_, index) => {
      const time = index / SAMPLE_RATE_HZ;
      const envelope = Math.min(1, time / FADE_SECONDS, (durationSeconds - time) / FADE_SECONDS);
      const value = overtones.reduce(
        (total, { frequencyHz, amplitude, decaySeconds }) =>
          total +
          amplitude * Math.exp(-time / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * time),
        0,
      );
      return Math.round(envelope * value * MAX_SAMPLE_VALUE);
    },
  );
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(`src/assets/sounds/${name}.wav`, file.toBuffer());
}

writeSound('tick', 0.08, [
  { frequencyHz: 950, amplitude: 0.4, decaySeconds: 0.012 },
  { frequencyHz: 2300, amplitude: 0.2, decaySeconds: 0.006 },
]);

writeSound('bell', 3, [
  { frequencyHz: 587, amplitude: 0.28, decaySeconds: 0.65 },
  { frequencyHz: 590, amplitude: 0.12, decaySeconds: 0.65 },
  { frequencyHz: 1620, amplitude: 0.14, decaySeconds: 0.4 },
  { frequencyHz: 3170, amplitude: 0.05, decaySeconds: 0.2 },
]);
