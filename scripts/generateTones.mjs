// Writes the breathing tones to assets/audio/. Run with `node scripts/generateTones.mjs`.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

/** 16-bit mono at this rate takes 16 KB a second, which keeps the three files under 30 KB. */
const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;
const MAX_SAMPLE_VALUE = 32767;
const ATTACK_SECONDS = 0.06;
const OVERTONE_GAIN = 0.15;

/** @typedef {{ frequencyHz: number, durationSeconds: number, gain: number }} Tone */

/** @type {Record<string, Tone>} */
const TONES = {
  inhale: { frequencyHz: 587.33, durationSeconds: 0.7, gain: 0.3 },
  hold: { frequencyHz: 493.88, durationSeconds: 0.35, gain: 0.16 },
  exhale: { frequencyHz: 392, durationSeconds: 0.75, gain: 0.34 },
};

/**
 * Returns the amplitude, from -1 to 1, of a sine and its octave. The envelope starts and ends at
 * zero, so playback has no click.
 * @param {Tone} tone
 * @param {number} timeSeconds
 * @returns {number}
 */
function getAmplitude({ frequencyHz, durationSeconds, gain }, timeSeconds) {
  const attack = Math.sin((Math.PI / 2) * Math.min(1, timeSeconds / ATTACK_SECONDS)) ** 2;
  const decay = (1 - timeSeconds / durationSeconds) ** 2;
  const angle = 2 * Math.PI * frequencyHz * timeSeconds;
  return gain * attack * decay * (Math.sin(angle) + OVERTONE_GAIN * Math.sin(2 * angle));
}

/**
 * @param {Tone} tone
 * @returns {Buffer}
 */
function encodeWav(tone) {
  const sampleCount = Math.round(tone.durationSeconds * SAMPLE_RATE_HZ);
  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.round(getAmplitude(tone, index / SAMPLE_RATE_HZ) * MAX_SAMPLE_VALUE);
    wav.writeInt16LE(sample, WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
  }
  return wav;
}

for (const [name, tone] of Object.entries(TONES)) {
  writeFileSync(new URL(`../assets/audio/${name}.wav`, import.meta.url), encodeWav(tone));
}
