/** The app's container on the phone's disk. Paths are relative to it, such as `Documents/ExpoAudio/a.wav`. */
import { lasting } from './process';

export const disk = lasting(() => ({
  container: 1,
  freeBytes: 8e9,
  files: new Map<string, DiskFile>(),
  /** The names of files that can't be deleted. */
  locked: new Set<string>(),
  folders: new Set(['Documents', 'Caches']),
}));

export class DiskFull extends Error {
  message = 'No space left on device';
}

export class DiskFile {
  size = 0;
  private store = new Uint8Array(0);
  /** The leading bytes that a clone shares. They are copied before either file changes them. */
  private sharedBytes = 0;
  /** The bytes that it got by being cloned, which take no space. */
  private clonedBytes = 0;

  get usedBytes() {
    return this.size - this.clonedBytes;
  }

  clone() {
    const { size, bytes } = this;
    this.sharedBytes = size;
    return Object.assign(new DiskFile(), { size, store: bytes, sharedBytes: size, clonedBytes: size });
  }

  /** A view, not a copy. */
  get bytes() {
    return this.store.subarray(0, this.size);
  }

  write(offset: number, bytes: Uint8Array) {
    const end = offset + bytes.length;
    const growth = Math.max(0, end - this.size);
    if (growth > disk.freeBytes) throw new DiskFull();
    if (end > this.store.length || offset < this.sharedBytes) {
      const larger = new Uint8Array(Math.max(end, 2 * this.store.length));
      larger.set(this.bytes);
      this.store = larger;
      this.sharedBytes = 0;
    }
    this.store.set(bytes, offset);
    this.size += growth;
    disk.freeBytes -= growth;
  }

  truncate(size: number) {
    disk.freeBytes += this.size - size;
    this.store = this.store.slice(0, size);
    this.size = size;
  }
}

const root = () => `file:///containers/${disk.container}/`;
export const uriOf = (path: string) => root() + path;

/** An address from before the container moved leads nowhere. */
export const pathOf = (uri: string) => uri.replace(root(), '').replace(/\/$/, '');

const parentOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** Empties the file if it exists. */
export function createFile(path: string) {
  if (!disk.folders.has(parentOf(path))) throw new Error(`No such folder: ${parentOf(path)}`);
  const file = disk.files.get(path) ?? new DiskFile();
  file.truncate(0);
  disk.files.set(path, file);
  return file;
}

/** As on a real disk, a handle that is already open keeps its bytes. */
export function deleteFile(path: string) {
  disk.freeBytes += disk.files.get(path)?.usedBytes ?? 0;
  disk.files.delete(path);
}

export function namesIn(folder: string) {
  return [...disk.files.keys()]
    .filter((path) => parentOf(path) === folder)
    .map((path) => path.slice(folder.length + 1));
}
