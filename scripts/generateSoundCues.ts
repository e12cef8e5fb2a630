import { mkdirSync, writeFileSync } from 'node:fs';
import { getCueFileName, SOUND_CUES, type SoundCue } from '../src/services/device/Sounds';

/** The iOS project bundles the same files by reference. */
const OUTPUT_DIRECTORY = 'android/app/src/main/res/raw';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const PEAK_AMPLITUDE = 29_000;
const ATTACK_SECONDS = 0.004;

type Note = [frequencyHz: number, durationSeconds: number];

const NOTES: Record<SoundCue, Note[]> = {
  tick: [[1319, 0.08]],
  cancel: [[440, 0.3]],
  turn: [
    [784, 0.16],
    [1175, 0.34],
  ],
  done: [
    [784, 0.14],
    [988, 0.14],
    [1175, 0.14],
    [1568, 0.4],
  ],
};

function synthesizeNote([frequencyHz, durationSeconds]: Note): number[] {
  return Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(time / ATTACK_SECONDS, 1 - time / durationSeconds);
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * time));
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataLength = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_LENGTH + dataLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(sample, HEADER_LENGTH + index * BYTES_PER_SAMPLE),
  );
  return file;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const cue of SOUND_CUES) {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${getCueFileName(cue)}`,
    encodeWav(NOTES[cue].flatMap(synthesizeNote)),
  );
}
