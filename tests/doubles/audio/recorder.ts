/** expo-audio's AudioRecorder, after AudioRecorder.swift. On Android it only lists the inputs. */
import { disk, type DiskFile } from '../disk';
import { app, isIos, native, SharedObject } from '../process';
import {
  availableInputs,
  checkPermission,
  checkStart,
  type Component,
  currentInput,
  hardware,
  sample,
  session,
  type Signal,
} from './hardware';
import { beginWav, patchSizes } from './wavFile';

const HEADER_BYTES = 4096;

type Options = Record<string, any>;

function checkFormat(options: Options) {
  const { outputFormat, linearPCMBitDepth, linearPCMIsBigEndian, linearPCMIsFloat, numberOfChannels } =
    options;
  const isPlainPcm =
    outputFormat === 'lpcm' &&
    linearPCMBitDepth === 16 &&
    linearPCMIsBigEndian === false &&
    linearPCMIsFloat === false;
  if (!isPlainPcm || numberOfChannels !== 1)
    throw new Error('Failed to create recorder: not mono 16-bit PCM');
  if (/[/\\]|\.\./.test(options.fileName)) throw new Error(`Invalid file name: ${options.fileName}`);
}

/** What the library's JavaScript keeps of the options given to `prepareToRecordAsync`. */
function flatten({
  extension,
  sampleRate,
  numberOfChannels,
  isMeteringEnabled,
  directory,
  fileName,
  ios,
}: Options) {
  return { extension, sampleRate, numberOfChannels, isMeteringEnabled, directory, fileName, ...ios };
}

export class AudioRecorder extends SharedObject implements Component {
  /** The library's bookkeeping, which stays 'recording' when the system refuses or stops the recorder. */
  private state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  private file!: DiskFile;
  private rateHz = 0;
  private levelDb = -160;
  capturing = false;

  constructor(private options: Options) {
    super();
    if (isIos) checkFormat(options);
    else if (hardware.noActivity) throw new Error('The current activity is no longer available');
    if (isIos && !app.dying) session.components.add(this);
  }

  get isRecording() {
    this.use();
    return this.capturing;
  }

  get currentTime() {
    this.use();
    return this.capturing || this.state === 'paused' ? (this.file.size - HEADER_BYTES) / 2 / this.rateHz : 0;
  }

  prepareToRecordAsync(options?: Options) {
    return native(() => {
      if (!isIos) throw new Error("Android's recorder can't write PCM");
      if (hardware.call) throw new Error('Failed to configure audio session: Session activation failed');
      checkStart();
      // Activating a session that doesn't mix stops other apps' audio.
      if (session.mode.interruptionMode !== 'mixWithOthers') hardware.backingTrack = false;
      if (options) this.options = flatten(options);
      checkFormat(this.options);
      this.prepare();
    });
  }

  /** Overwrites a file of the same name. */
  private prepare() {
    const { directory, fileName, extension, sampleRate } = this.options;
    const folder = `${directory === 'document' ? 'Documents' : 'Caches'}/ExpoAudio`;
    disk.folders.add(folder);
    this.rateHz = hardware.rateHz ?? sampleRate;
    const name = fileName ?? `recording-${disk.files.size}`;
    this.file = beginWav(`${folder}/${name}${extension}`, this.rateHz, HEADER_BYTES);
    this.capturing = false;
    this.state = 'prepared';
  }

  record() {
    this.use();
    checkPermission();
    if (!session.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state === 'idle') return;
    this.state = 'recording';
    this.capturing = !hardware.call;
  }

  stop() {
    return native(() => {
      this.use();
      checkPermission();
      this.finish();
    });
  }

  /** Only now does the header get its sizes. */
  private finish() {
    if (this.state !== 'recording' && this.state !== 'paused') return;
    patchSizes(this.file, HEADER_BYTES);
    this.end({ hasError: false });
  }

  private end(status: object) {
    this.capturing = false;
    this.state = 'idle';
    this.emit('recordingStatusUpdate', { isFinished: true, ...status });
  }

  getStatus() {
    this.use();
    const metering = this.options.isMeteringEnabled ? this.levelDb : undefined;
    return { isRecording: this.state === 'recording', metering };
  }

  getAvailableInputs() {
    this.use();
    return availableInputs();
  }

  /** Synchronous on iOS, whatever the library's types say. */
  getCurrentInput() {
    this.use();
    return currentInput();
  }

  /** The route changes a moment later, and the preference outlives the recorder. */
  setInput(uid: string) {
    if (!availableInputs().some((input) => input.uid === uid)) throw new Error(`No input ${uid}`);
    setTimeout(() => (session.preferredInput = uid), 150);
  }

  release() {
    if (session.components.delete(this) && this.capturing) this.finish();
    super.release();
  }

  advance(signal: Signal, fromMs: number, toMs: number) {
    if (!this.capturing || hardware.stalled) return;
    const samples = sample(signal, fromMs, toMs, this.rateHz);
    let energy = 0;
    for (let i = 0; i < samples.length; i++) energy += samples[i] * samples[i];
    this.levelDb = Math.max(-160, 10 * Math.log10(energy / samples.length / 32768 ** 2));
    try {
      this.file.write(this.file.size, new Uint8Array(samples.buffer));
    } catch (error) {
      this.end({ hasError: true, error: (error as Error).message });
    }
  }

  /** Raises no event. */
  pauseForSystem() {
    if (this.state !== 'recording') return;
    this.state = 'paused';
    this.capturing = false;
  }

  /** Users report that the resumed recorder writes over the earlier audio. */
  resumeAfterSystemPause() {
    if (this.state !== 'paused' || !session.mode.allowsRecording) return;
    this.file.truncate(HEADER_BYTES);
    this.record();
  }

  onModeChange() {
    if (!session.mode.allowsRecording && this.capturing) this.finish();
  }

  /** Every recorder that has not been released is prepared again, on its old file. */
  onMediaServicesReset() {
    this.prepare();
    this.emit('recordingStatusUpdate', { isFinished: true, hasError: false, mediaServicesDidReset: true });
  }
}
