// Synthesizes the check-in ringtone and writes it into both native projects.
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const OUTPUT_FILES = [
  'android/app/src/main/res/raw/check_in_ring.wav',
  'ios/Waylight/check_in_ring.wav',
];
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.95 * 2 ** 15;

/** An A major arpeggio, in the range in which a phone's speaker is loudest. */
const PHRASE_FREQUENCIES_HZ = [880, 1109, 1319, 1760, 880, 1109, 1319, 1760];
const NOTE_INTERVAL_S = 0.125;
const PHRASE_DURATION_S = 1.7;
/** The total must stay below the 6 s between the notifications of a ring on iOS. */
const PHRASE_COUNT = 3;
const ATTACK_DURATION_S = 0.004;
const DECAY_TIME_CONSTANT_S = 0.13;

function getNoteSample(frequencyHz: number, timeS: number): number {
  if (timeS < 0) {
    return 0;
  }
  const phase = 2 * Math.PI * frequencyHz * timeS;
  const envelope =
    Math.min(1, timeS / ATTACK_DURATION_S) *
    Math.exp(-timeS / DECAY_TIME_CONSTANT_S);
  return envelope * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

function getPhraseSample(timeS: number): number {
  return PHRASE_FREQUENCIES_HZ.reduce(
    (sum, frequencyHz, index) =>
      sum + getNoteSample(frequencyHz, timeS - index * NOTE_INTERVAL_S),
    0,
  );
}

const samples = Array.from(
  { length: Math.round(SAMPLE_RATE_HZ * PHRASE_DURATION_S * PHRASE_COUNT) },
  (_, index) => getPhraseSample((index / SAMPLE_RATE_HZ) % PHRASE_DURATION_S),
);
const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
const waveFile = new WaveFile();
waveFile.fromScratch(
  1,
  SAMPLE_RATE_HZ,
  '16',
  samples.map(sample => Math.round((sample / peak) * PEAK_AMPLITUDE)),
);
for (const outputFile of OUTPUT_FILES) {
  writeFileSync(outputFile, waveFile.toBuffer());
}
