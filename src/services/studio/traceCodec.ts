/**
 * The stored form of a take's traces. Saved analyses depend on it, so it must not change.
 *
 * Each block is base64 of consecutive frames, 3 bytes each, and the blocks follow one another:
 *   bytes 0–1  pitch in cents above MIDI note 0, little-endian; 0 when unvoiced
 *   byte 2     level in half decibels below full scale
 */
import { decode, encode } from 'base64-arraybuffer';

import type { Traces } from '@/analysis';
import { createPacer } from '@/utils/pacer';

const BYTES_PER_FRAME = 3;
const CHARACTERS_PER_FRAME = 4;
/** 48,000 characters, two minutes. Reading does not depend on it. */
const FRAMES_PER_BLOCK = 12_000;

function packBlock(midi: Float32Array, dbfs: Float32Array): string {
  const bytes = new Uint8ClampedArray(midi.length * BYTES_PER_FRAME);
  for (let frame = 0, at = 0; frame < midi.length; frame++, at += BYTES_PER_FRAME) {
    const cents = Math.round(100 * midi[frame]) || 0;
    bytes[at] = cents & 0xff;
    bytes[at + 1] = cents >> 8;
    bytes[at + 2] = -2 * dbfs[frame];
  }
  return encode(bytes.buffer);
}

function unpackBlock(block: string, midi: Float32Array, dbfs: Float32Array): void {
  const bytes = new Uint8Array(decode(block));
  for (let frame = 0, at = 0, end = bytes.length; at < end; frame++, at += BYTES_PER_FRAME) {
    midi[frame] = (bytes[at] | (bytes[at + 1] << 8)) / 100 || NaN;
    dbfs[frame] = -bytes[at + 2] / 2;
  }
}

export async function packTraces({ midi, dbfs }: Traces): Promise<string[]> {
  const pace = createPacer();
  const blocks: string[] = [];
  for (let first = 0; first < midi.length; first += FRAMES_PER_BLOCK) {
    const end = first + FRAMES_PER_BLOCK;
    blocks.push(packBlock(midi.subarray(first, end), dbfs.subarray(first, end)));
    await pace();
  }
  return blocks;
}

export async function unpackTraces(blocks: string[]): Promise<Traces> {
  const pace = createPacer();
  const count = blocks.reduce((sum, block) => sum + block.length / CHARACTERS_PER_FRAME, 0);
  const traces = { midi: new Float32Array(count), dbfs: new Float32Array(count) };
  let first = 0;
  for (const block of blocks) {
    unpackBlock(block, traces.midi.subarray(first), traces.dbfs.subarray(first));
    first += block.length / CHARACTERS_PER_FRAME;
    await pace();
  }
  return traces;
}
