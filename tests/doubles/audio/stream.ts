/** expo-audio's AudioStream, after AudioStream.kt and AudioStreamFileWriter.kt. */
import { disk, DiskFull, type DiskFile, pathOf } from '../disk';
import { isIos, native, SharedObject } from '../process';
import {
  checkPermission,
  checkStart,
  type Component,
  hardware,
  sample,
  session,
  type Signal,
} from './hardware';
import { beginWav, patchSizes } from './wavFile';

const HEADER_BYTES = 44;
const BUFFERS_PER_SECOND = 10;

export class AudioStream extends SharedObject implements Component {
  sampleRate = 0;
  capturing = false;
  private file: DiskFile | null = null;
  private buffer = new Int16Array(0);
  private filled = 0;

  constructor(private options: { sampleRate: number; channels: number; encoding: string }) {
    super();
    if (isIos) throw new Error('On iOS a stream takes a record-only session, which silences players');
    if (options.channels !== 1 || options.encoding !== 'int16') throw new Error('Not mono 16-bit PCM');
  }

  start() {
    return native(() => {
      checkPermission();
      checkStart();
      if (hardware.call === 'nothing') throw new Error('Failed to start the audio stream');
      this.sampleRate = hardware.rateHz ?? this.options.sampleRate;
      this.buffer = new Int16Array(this.sampleRate / BUFFERS_PER_SECOND);
      this.capturing = true;
      session.components.add(this);
    });
  }

  /** Appends to an existing file, whatever its format, and makes no folder. */
  startFileRecordingAsync({ uri }: { uri: string }) {
    return native(() => {
      if (!uri.endsWith('.wav')) throw new Error("The URI's extension is not the chosen format's");
      if (this.file) throw new Error('A file recording is already in progress');
      if (!this.capturing) throw new Error('The stream must be running to start file recording');
      const existing = disk.files.get(pathOf(uri));
      const appending = existing && existing.size >= HEADER_BYTES;
      this.file = appending ? existing : beginWav(pathOf(uri), this.sampleRate, HEADER_BYTES);
      return { uri };
    });
  }

  stopFileRecordingAsync() {
    return native(() => {
      this.use();
      if (!this.file) throw new Error('No file recording is in progress');
      this.file = null;
    });
  }

  /** A buffer that is not yet full is lost. */
  stop() {
    this.use();
    this.capturing = false;
    this.file = null;
    session.components.delete(this);
  }

  release() {
    this.stop();
    super.release();
  }

  advance(signal: Signal, fromMs: number, toMs: number) {
    if (hardware.stalled || hardware.call === 'nothing') return;
    const samples = sample(
      hardware.call || hardware.inBackground ? () => 0 : signal,
      fromMs,
      toMs,
      this.sampleRate,
    );
    for (let at = 0; at < samples.length;) {
      const part = samples.subarray(at, at + this.buffer.length - this.filled);
      this.buffer.set(part, this.filled);
      this.filled += part.length;
      at += part.length;
      if (this.filled === this.buffer.length) this.deliver();
    }
  }

  private deliver() {
    const data = this.buffer.slice().buffer;
    this.filled = 0;
    if (this.file) {
      if (disk.freeBytes < data.byteLength) {
        throw new Error('The app crashed: Android does not catch a failed write', { cause: new DiskFull() });
      }
      this.file.write(this.file.size, new Uint8Array(data));
      patchSizes(this.file, HEADER_BYTES);
    }
    this.emit('audioStreamBuffer', { data, sampleRate: this.sampleRate, channels: 1 });
  }
}
