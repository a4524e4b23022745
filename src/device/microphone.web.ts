import { RECORDING_RATE_HZ } from '@/constants/limits';
import { durationMsOf, sizeFields, WAV_HEADER_BYTES, wavHeader } from '@/utils/wav';

import { files } from './files.web';
import { meter } from './metering';
import { askWorker, AUDIO_FOLDER } from './opfs.web';
import type { Capture, CaptureListener, Microphone } from './types';

/** Speech processing would fade a held note and flatten the dynamics. */
const UNPROCESSED = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

/** How long the worklet gets to hand over its last samples. A suspended one may never answer. */
const DRAIN_MS = 500;

const REFUSALS: Record<string, string> = {
  NotAllowedError: 'Microphone access is off.',
  NotFoundError: 'No microphone was found. Connect one and try again.',
  NotReadableError: 'The microphone could not be opened. Another app may be using it.',
};

// Fetched with the app, so that recording works offline.
const workletUri = fetch('/capture-worklet.js').then(async (response) =>
  URL.createObjectURL(await response.blob()),
);

function endTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function captureNode(context: AudioContext): Promise<AudioWorkletNode> {
  await context.audioWorklet.addModule(await workletUri);
  // One explicit channel makes the browser average a stereo input, which keeps its level.
  return new AudioWorkletNode(context, 'capture', { channelCount: 1, channelCountMode: 'explicit' });
}

/** Has the storage worker write the node's samples to a new file. */
async function writeSegment(
  name: string,
  node: AudioWorkletNode,
  listener: CaptureListener,
): Promise<Capture> {
  const file = { folder: AUDIO_FOLDER, name };
  const layout = { rateHz: node.context.sampleRate, dataOffset: WAV_HEADER_BYTES, sampleCount: 0 };
  const blocks = new MessageChannel();
  const events = new MessageChannel();
  let stopping = false;

  const closed = new Promise<void>((resolve) => {
    events.port1.onmessage = ({ data }: MessageEvent<Int16Array | 'closed' | 'write-failed'>) => {
      if (typeof data === 'string') {
        resolve();
        if (!stopping) listener.onFault('write-failed');
      } else {
        layout.sampleCount += data.length;
        if (!stopping) listener.onProgress({ recordedMs: durationMsOf(layout), ...meter(data) });
      }
    };
  });

  await files.audio.put(name, wavHeader(layout.rateHz, 0));
  await askWorker({ action: 'append', ...file, blocks: blocks.port2, events: events.port2 }, [
    blocks.port2,
    events.port2,
  ]);
  node.port.postMessage(blocks.port1, [blocks.port1]);

  return {
    async stop() {
      stopping = true;
      node.port.postMessage(null);
      const deadline = setTimeout(() => events.port1.postMessage('close'), DRAIN_MS);
      await closed;
      clearTimeout(deadline);
      events.port1.close();
      for (const field of sizeFields(layout)) await askWorker({ action: 'write', ...file, ...field });
    },
  };
}

/** Reports what takes the input away, until `signal` aborts. */
function watchInput(
  stream: MediaStream,
  context: AudioContext,
  listener: CaptureListener,
  signal: AbortSignal,
): void {
  const [track] = stream.getAudioTracks();
  const onStateChange = (): void => {
    if (context.state !== 'running') listener.onFault('interrupted');
  };
  track.addEventListener('mute', () => listener.onFault('interrupted'), { signal });
  track.addEventListener('ended', () => listener.onFault('route'), { signal });
  navigator.mediaDevices.addEventListener('devicechange', () => listener.onFault('route'), { signal });
  context.addEventListener('statechange', onStateChange, { signal });
}

async function capture(
  name: string,
  stream: MediaStream,
  context: AudioContext,
  listener: CaptureListener,
): Promise<Capture> {
  const node = await captureNode(context);
  // The node's output is silent. Reaching the destination is what keeps it running.
  context.createMediaStreamSource(stream).connect(node).connect(context.destination);
  await context.resume();
  const segment = await writeSegment(name, node, listener);
  const watching = new AbortController();
  watchInput(stream, context, listener, watching.signal);
  return {
    stop() {
      watching.abort();
      return segment.stop();
    },
  };
}

export const microphone: Microphone = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    if ((await microphone.permission()) === 'granted') return 'granted';
    try {
      endTracks(await navigator.mediaDevices.getUserMedia(UNPROCESSED));
    } catch (error) {
      // A missing or busy microphone is not a refusal; `start` names those causes.
      if ((error as DOMException).name === 'NotAllowedError') return 'denied';
    }
    return 'granted';
  },

  openSettings: null,

  async start(name, _options, listener) {
    if (await files.audio.open(name, 'read')) throw new Error(`${name} already holds a recording.`);
    // Without this a browser that is short of space may clear the journal.
    void navigator.storage.persist();
    const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED).catch((error: DOMException) => {
      throw new Error(REFUSALS[error.name] ?? error.message);
    });
    const context = new AudioContext({ sampleRate: RECORDING_RATE_HZ, latencyHint: 'playback' });
    const closeInput = (): void => {
      endTracks(stream);
      void context.close();
    };
    try {
      const { stop } = await capture(name, stream, context, listener);
      let stopped: Promise<void> | undefined;
      return { stop: () => (stopped ??= stop().finally(closeInput)) };
    } catch (error) {
      closeInput();
      await files.audio.remove(name);
      throw error;
    }
  },

  async release() {},
};
