import { askWorker, AUDIO_FOLDER } from './opfs.web';
import type { Files, Folder } from './types';

/** Posting a view would copy the whole buffer behind it. */
const compact = (bytes: Uint8Array): Uint8Array =>
  bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();

function nullIfMissing(error: DOMException): null {
  if (error.name === 'NotFoundError') return null;
  throw error;
}

const sizeOf = async (handle: FileSystemFileHandle): Promise<number> =>
  (await handle.getFile().catch(nullIfMissing))?.size ?? 0;

export function opfsFolder(folder: string): Folder {
  const directory = async (): Promise<FileSystemDirectoryHandle> =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });
  const handleOf = async (name: string): Promise<FileSystemFileHandle> =>
    (await directory()).getFileHandle(name);

  return {
    async names() {
      const found: string[] = [];
      for await (const entry of (await directory()).values())
        if (entry.kind === 'file') found.push(entry.name);
      return found;
    },
    sizeOf: async (name) => (await handleOf(name).then(sizeOf, nullIfMissing)) ?? 0,
    async open(name, access) {
      const handle = await handleOf(name).catch(nullIfMissing);
      if (!handle) return null;
      return {
        size: await sizeOf(handle),
        async read(offset, length) {
          // A `File` is a snapshot that any write makes unreadable, so each read takes its own.
          const file = await handle.getFile();
          return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
        },
        async write(offset, bytes) {
          if (access === 'read') throw new Error(`${name} is open for reading only.`);
          await askWorker({ action: 'write', folder, name, offset, bytes: compact(bytes) });
        },
        copyIn: (offset, part) => askWorker({ action: 'copy', folder, name, offset, part }),
        async close() {},
      };
    },
    put: (name, bytes) => askWorker({ action: 'put', folder, name, bytes: compact(bytes) }),
    remove: (name) => askWorker({ action: 'remove', folder, name }),
    async locate(name) {
      const uri = URL.createObjectURL(await (await handleOf(name)).getFile());
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
  };
}

export const files: Files = {
  audio: opfsFolder(AUDIO_FOLDER),
  scratch: opfsFolder('scratch'),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
