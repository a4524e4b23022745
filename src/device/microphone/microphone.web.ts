import { wavHeader } from '@/audio/wav';

import { files } from '@/device/files/files.web';
import { type CaptureNode, createCaptureNode, writeSegment } from './segment.web';
import { startFailure } from './startFailure';
import type { Capture, CaptureListener, Microphone } from './types';

/** Speech processing would fade a held note and flatten the dynamics. */
const UNPROCESSED = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

/** Making a node takes up to 100 ms, which would be cut off the take's start. It needs no microphone. */
let spareNode: Promise<CaptureNode> | undefined;

function prepareNode(): Promise<CaptureNode> {
  spareNode ??= createCaptureNode();
  spareNode.catch(() => (spareNode = undefined));
  return spareNode;
}

const openInput = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia(UNPROCESSED).catch((cause) => {
    throw startFailure(cause);
  });

function endTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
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
  input: Promise<MediaStream>,
  node: CaptureNode,
  listener: CaptureListener,
): Promise<Capture> {
  const { context } = node;
  // A head start. A browser may hold the context back until the microphone is on, so it is asked again.
  context.resume().catch(() => 'It was closed meanwhile.');
  const [stream] = await Promise.all([input, files.audio.put(name, wavHeader(context.sampleRate, 0))]);
  context.createMediaStreamSource(stream).connect(node);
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
    // A screen that can record asks as it opens, a moment before the tap.
    void prepareNode();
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
  hearsInBackground: true,

  async start(name, _options, listener) {
    if (await files.audio.open(name, 'read')) throw new Error(`${name} already holds a recording.`);
    // Without this a browser that is short of space may clear the journal.
    void navigator.storage.persist();
    const node = await prepareNode();
    spareNode = undefined;
    const input = openInput();
    const closeInput = (): void => {
      void input.then(endTracks, () => 'It never opened.');
      void node.context.close();
      // For a Resume, or another try.
      void prepareNode();
    };
    try {
      const { stop } = await capture(name, input, node, listener);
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
