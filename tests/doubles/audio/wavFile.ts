/** The systems' own WAV handling, kept apart from the app's so that each checks the other. */
import { createFile, DiskFile } from '../disk';
import { storageStep } from '../process';
import { emptyHeader } from './wavHeader';

/** Empties a file of the same name. A fault can strike before the file exists, or before it has a header. */
export function beginWav(path: string, rateHz: number, headerLength: number) {
  const file = storageStep(`create ${path}`) ? createFile(path) : new DiskFile();
  if (storageStep(`write ${path}`)) file.write(0, emptyHeader(rateHz, headerLength));
  return file;
}

export function patchSizes(file: DiskFile, headerLength: number) {
  file.write(4, new Uint8Array(Uint32Array.of(file.size - 8).buffer));
  file.write(headerLength - 4, new Uint8Array(Uint32Array.of(file.size - headerLength).buffer));
}

/** Reads as a player does, believing the header's size. Null if there is nothing to play. */
export function decode(bytes: Uint8Array) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (file.toString('latin1', 0, 4) !== 'RIFF') return null;
  let rateHz = 0;
  for (let at = 12; at + 8 <= file.length; at += 8 + file.readUInt32LE(at + 4)) {
    const tag = file.toString('latin1', at, at + 4);
    if (tag === 'fmt ' && at + 16 <= file.length) rateHz = file.readUInt32LE(at + 12);
    if (tag !== 'data') continue;
    const count = Math.min(file.readUInt32LE(at + 4), file.length - at - 8) >> 1;
    if (!rateHz || !count) return null;
    return { rateHz, samples: new Int16Array(bytes.buffer, bytes.byteOffset + at + 8, count) };
  }
  return null;
}
