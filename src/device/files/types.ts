/** A run of bytes in a file. */
export interface FilePart {
  name: string;
  offset: number;
  length: number;
}

export interface OpenFile {
  /** Length in bytes when the file was opened. */
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Overwrites or extends. The bytes survive a kill once this resolves. */
  write(offset: number, bytes: Uint8Array): Promise<void>;
  /** Like `write`, with bytes from another file of the same folder. */
  copyIn(offset: number, part: FilePart): Promise<void>;
  close(): Promise<void>;
}

/** One flat folder. Files go by bare name, because the folder's own path can change between launches. */
export interface Folder {
  names(): Promise<string[]>;
  /** In bytes; 0 when there is no such file. */
  sizeOf(name: string): Promise<number>;
  /** Resolves to null when there is no such file. 'write' keeps the contents. */
  open(name: string, access: 'read' | 'write'): Promise<OpenFile | null>;
  /** Writes a whole file, replacing any of that name. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  /** An address that a player can load, valid until `release`. */
  locate(name: string): Promise<{ uri: string; release(): void }>;
}

export interface Files {
  /** The journal's recordings, and nothing else. */
  audio: Folder;
  /** Files that can be made again, such as warm-up tones. The system may empty it. */
  scratch: Folder;
  freeBytes(): Promise<number>;
}
