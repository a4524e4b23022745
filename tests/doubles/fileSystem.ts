/** expo-file-system, with the two calls used from its legacy module. */
import { createFile, deleteFile, disk, type DiskFile, namesIn, pathOf, uriOf } from './disk';
import { isIos, native, storageStep, volatile } from './process';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export const handles = volatile(() => ({ open: new Set<FileHandle>() }));

type Part = string | { uri: string };
const join = (parts: Part[]) =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

class FileHandle {
  offset = 0;

  constructor(
    private path: string,
    private file: DiskFile,
    private mode: string,
  ) {
    handles.open.add(this);
  }

  private ensureOpen() {
    if (!handles.open.has(this)) throw new Error('The file handle is closed');
  }

  /** Uses the offset as it is when the call runs, not as it was when the call was made. */
  readBytes(length: number) {
    return native(() => {
      this.ensureOpen();
      const bytes = this.file.bytes.slice(this.offset, this.offset + length);
      this.offset += bytes.length;
      return bytes;
    });
  }

  writeBytes(bytes: Uint8Array) {
    return native(() => {
      this.ensureOpen();
      if (bytes.constructor.name !== 'Uint8Array') throw new Error('writeBytes takes a Uint8Array');
      if (this.mode === FileMode.ReadOnly) throw new Error('File opened read-only');
      if (storageStep(`write ${this.path}`)) this.file.write(this.offset, bytes);
      this.offset += bytes.length;
    });
  }

  close() {
    handles.open.delete(this);
  }
}

export class File {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }

  private get path() {
    return pathOf(this.uri);
  }

  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.size ?? 0;
  }

  /** Android creates a missing file when it is opened for writing. */
  open(mode = FileMode.ReadWrite) {
    if (!this.exists && (isIos || mode === FileMode.ReadOnly)) throw new Error(`No such file: ${this.uri}`);
    return new FileHandle(this.path, disk.files.get(this.path) ?? createFile(this.path), mode);
  }

  write(bytes: Uint8Array) {
    return native(() => {
      if (storageStep(`put ${this.path}`)) createFile(this.path).write(0, bytes);
    });
  }

  /** A clone, as on iOS. */
  copy(to: File) {
    return native(() => {
      if (!this.exists || to.exists) throw new Error(`Can't copy ${this.uri} to ${to.uri}`);
      if (storageStep(`copy ${this.path}`)) disk.files.set(to.path, disk.files.get(this.path)!.clone());
    });
  }

  /** Overwriting is two steps. */
  move(to: File, { overwrite = false } = {}) {
    return native(() => {
      if (overwrite && to.exists) to.delete();
      if (!storageStep(`move ${this.path}`)) return;
      if (!this.exists || to.exists) throw new Error(`Can't move ${this.uri} to ${to.uri}`);
      disk.files.set(to.path, disk.files.get(this.path)!);
      disk.files.delete(this.path);
    });
  }

  delete() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    if (disk.locked.has(this.path.split('/').at(-1)!)) throw new Error('Operation not permitted');
    if (storageStep(`delete ${this.path}`)) deleteFile(this.path);
  }
}

export class Directory {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `${join(parts)}/`;
  }

  create({ idempotent = false } = {}) {
    const path = pathOf(this.uri);
    if (path.startsWith('file:')) throw new Error(`Outside the app's container: ${this.uri}`);
    if (disk.folders.has(path) && !idempotent) throw new Error(`The folder exists: ${this.uri}`);
    disk.folders.add(path);
  }
}

export const Paths = {
  get document() {
    return new Directory(uriOf('Documents'));
  },
  get cache() {
    return new Directory(uriOf('Caches'));
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

export const readDirectoryAsync = (uri: string) =>
  native(() => {
    if (!disk.folders.has(pathOf(uri))) throw new Error(`No such folder: ${uri}`);
    return namesIn(pathOf(uri));
  });

export const getInfoAsync = (fileUri: string) =>
  native(() => {
    const { exists, size } = new File(fileUri);
    return exists ? { exists, size } : { exists };
  });
