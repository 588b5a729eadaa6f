// Writes assets/speed-alert.wav. Run it with tsx from apps/phone after changing the tune.
import { writeFileSync } from 'node:fs';

const RATE_HZ = 11_025;
/** A falling third, twice, pitched where a small speaker is loudest and above an engine's noise. */
const NOTES_HZ = [1760, 1397, 1760, 1397];
const NOTE_SAMPLES = Math.round(0.16 * RATE_HZ);

function note(pitchHz: number): number[] {
  return Array.from({ length: NOTE_SAMPLES }, (_, i) => {
    // Rising and falling keeps the speaker from clicking.
    const loudness = Math.min(1, i / 60, (2 * (NOTE_SAMPLES - i)) / NOTE_SAMPLES);
    return Math.round(30_000 * loudness * Math.sin((2 * Math.PI * pitchHz * i) / RATE_HZ));
  });
}

const u16 = (value: number): Buffer => Buffer.from([value & 0xff, (value >> 8) & 0xff]);
const u32 = (value: number): Buffer => Buffer.concat([u16(value), u16(value >> 16)]);

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), u32(body.length), body]);
}

// Uncompressed, one channel, two bytes a sample.
const format = chunk('fmt ', u16(1), u16(1), u32(RATE_HZ), u32(RATE_HZ * 2), u16(2), u16(16));
const samples = chunk('data', ...NOTES_HZ.flatMap(note).map(u16));
writeFileSync('assets/speed-alert.wav', chunk('RIFF', Buffer.from('WAVE'), format, samples));
