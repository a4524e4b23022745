/** The page's end of public/capture-worklet.js: from an audio node to a segment's file. */
import { durationMsOf, WAV_HEADER_BYTES, writeSizes } from '@/audio/wav';
import { RECORDING_RATE_HZ } from '@/constants/limits';

import { askWorker, AUDIO_FOLDER } from '@/device/files/opfs.web';
import { meter } from './metering';
import type { Capture, CaptureListener } from './types';

/** How long the worklet gets to hand over its last samples. A suspended one may never answer. */
const DRAIN_MS = 500;

// Fetched with the app, so that recording works offline.
const workletUri = fetch('/capture-worklet.js').then(async (response) =>
  URL.createObjectURL(await response.blob()),
);

export type CaptureNode = AudioWorkletNode & { context: AudioContext };

/** A node for one segment, without an input, in a suspended context of its own. */
export async function createCaptureNode(): Promise<CaptureNode> {
  const context = new AudioContext({ sampleRate: RECORDING_RATE_HZ, latencyHint: 'playback' });
  void context.suspend();
  await context.audioWorklet.addModule(await workletUri);
  // One explicit channel makes the browser average a stereo input, which keeps its level.
  const node = new AudioWorkletNode(context, 'capture', { channelCount: 1, channelCountMode: 'explicit' });
  // The node's output is silent. Reaching the destination is what keeps it running.
  node.connect(context.destination);
  return node as CaptureNode;
}

/** Has the storage worker write the node's samples after the file's header. */
export async function writeSegment(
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

  // Capture begins here. Blocks wait in the channel until the worker has the file.
  node.port.postMessage(blocks.port1, [blocks.port1]);
  await askWorker({ action: 'append', ...file, blocks: blocks.port2, events: events.port2 }, [
    blocks.port2,
    events.port2,
  ]);

  return {
    async stop() {
      stopping = true;
      node.port.postMessage(null);
      const deadline = setTimeout(() => events.port1.postMessage('close'), DRAIN_MS);
      await closed;
      clearTimeout(deadline);
      events.port1.close();
      await writeSizes(
        { write: (offset, bytes) => askWorker({ action: 'write', ...file, offset, bytes }) },
        layout,
      );
    },
  };
}
