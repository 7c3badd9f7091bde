import { writeFileSync } from 'node:fs';

/** Writes assets/right.wav: a rising fourth on two soft bells. Run it with `npx tsx scripts/makeChime.ts`. */
const RATE = 22_050;
const SECONDS = 0.36;
const BELLS = [
  { hertz: 880, from: 0 },
  { hertz: 1174.66, from: 0.09 },
];

function bell(hertz: number, age: number): number {
  if (age < 0) return 0;
  const turn = 2 * Math.PI * hertz * age;
  const loudness = Math.min(1, age / 0.004) * Math.exp(-16 * age);
  return loudness * (Math.sin(turn) + 0.2 * Math.sin(3 * turn));
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, i) =>
  BELLS.reduce((sum, { hertz, from }) => sum + 7000 * bell(hertz, i / RATE - from), 0),
);

const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16);
// Uncompressed, one channel, 16 bits a sample.
header.writeUInt16LE(1, 20);
header.writeUInt16LE(1, 22);
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(2 * RATE, 28);
header.writeUInt16LE(2, 32);
header.writeUInt16LE(16, 34);
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync('assets/right.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
