import { Mutex } from 'async-mutex';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { Files, Folder, OpenFile } from './types';

const COPY_BYTES = 2_097_152;

/** Found anew for each use, and made again if the system has removed it. */
type Place = () => Directory;

function ensured(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** The only folder in Documents that the iOS recorder will write to. Android takes any, so it uses the same. */
const audioPlace: Place = () => ensured(Paths.document, 'ExpoAudio');
const scratchPlace: Place = () => ensured(Paths.cache, 'scratch');

export const audioFile = (name: string): File => new File(audioPlace(), name);
export const scratchFile = (name: string): File => new File(scratchPlace(), name);

function openFile(place: Place, file: File, mode: FileMode): OpenFile {
  const handle = file.open(mode);
  // A handle has one cursor, and reads and writes move it on another thread.
  const cursor = new Mutex();
  const at = <T>(offset: number, transfer: () => Promise<T>): Promise<T> =>
    cursor.runExclusive(() => {
      handle.offset = offset;
      return transfer();
    });
  const write: OpenFile['write'] = (offset, bytes) => at(offset, () => handle.writeBytes(bytes));
  return {
    size: file.size,
    read: (offset, length) => at(offset, () => handle.readBytes(length)),
    write,
    async copyIn(offset, part) {
      const source = openFile(place, new File(place(), part.name), FileMode.ReadOnly);
      try {
        for (let done = 0; done < part.length; done += COPY_BYTES) {
          const length = Math.min(COPY_BYTES, part.length - done);
          await write(offset + done, await source.read(part.offset + done, length));
        }
      } finally {
        await source.close();
      }
    },
    close: () => cursor.runExclusive(() => handle.close()),
  };
}

function folder(place: Place): Folder {
  return {
    // The legacy calls run off the JS thread; `Directory.list` and `File.size` block it.
    names: async () => readDirectoryAsync(place().uri),
    async sizeOf(name) {
      const info = await getInfoAsync(new File(place(), name).uri);
      return info.exists ? info.size : 0;
    },
    async open(name, access) {
      const file = new File(place(), name);
      if (!file.exists) return null;
      return openFile(place, file, access === 'read' ? FileMode.ReadOnly : FileMode.ReadWrite);
    },
    put: async (name, bytes) => new File(place(), name).write(bytes),
    async remove(name) {
      const file = new File(place(), name);
      if (file.exists) file.delete();
    },
    locate: async (name) => ({ uri: new File(place(), name).uri, release() {} }),
  };
}

export const files: Files = {
  audio: folder(audioPlace),
  scratch: folder(scratchPlace),
  freeBytes: async () => Paths.availableDiskSpace,
};
