import { MAX_TAKE_MS } from '@/constants/limits';
import type { Draft } from '@/db/drafts';
import type { ServiceDeps } from '@/services/deps';
import { warnAndCarryOn } from '@/utils/errors';
import { recordSegment, type SegmentListener } from './capture';
import { discardDraft, finishDraft } from './drafts';
import { type JoinedAudio, measureSegment } from './join';
import { segmentName } from './segments';

/** The take in hand: its draft and its segments, from Record until Save or Discard. */
export interface Session {
  draft: Draft;
  segmentsMs: number[];
  elapsedMs(): number;
  startSegment(listener: SegmentListener): Promise<void>;
  /** Never rejects: what was captured is on disk even when closing the file fails. */
  endSegment(): Promise<void>;
  /** Takes the length from the files, which is far quicker than joining them. Never rejects. */
  measureAll(): Promise<unknown>;
  /** Joins the segments once, or again after a failure. A take that is too short is discarded, and gives null. */
  join(): Promise<JoinedAudio | null>;
  discard(): Promise<void>;
}

export function createSession(deps: ServiceDeps, draft: Draft, withTones: boolean): Session {
  const { device } = deps;
  const segmentsMs: number[] = [];
  let stopSegment: (() => Promise<void>) | undefined;
  let joining: Promise<JoinedAudio | null> | undefined;

  const segments = (): string[] => segmentsMs.map((_, index) => segmentName(draft.id, index));

  /** A segment that fails to start keeps its number, so that a file it left is neither reused nor orphaned. */
  async function startSegment({ onProgress, onInterrupted }: SegmentListener): Promise<void> {
    const index = segmentsMs.push(0) - 1;
    const options = { withTones, resumed: index > 0 };
    stopSegment = await recordSegment(device, segmentName(draft.id, index), options, {
      onProgress(progress) {
        segmentsMs[index] = progress.recordedMs;
        onProgress(progress);
      },
      onInterrupted,
    });
  }

  const measure = (index: number): Promise<unknown> =>
    measureSegment(device.files.audio, segmentName(draft.id, index)).then(
      (ms) => (segmentsMs[index] = ms),
      warnAndCarryOn('measuring a segment'),
    );

  async function endSegment(): Promise<void> {
    if (!stopSegment) return;
    await stopSegment().catch(warnAndCarryOn('closing a segment'));
    stopSegment = undefined;
    // The file holds more than its last report of progress.
    await measure(segmentsMs.length - 1);
  }

  function join(): Promise<JoinedAudio | null> {
    joining ??= finishDraft(deps, draft, segments());
    joining.catch(() => (joining = undefined));
    return joining;
  }

  return {
    draft,
    segmentsMs,
    elapsedMs: () =>
      Math.min(
        MAX_TAKE_MS,
        segmentsMs.reduce((sum, ms) => sum + ms, 0),
      ),
    startSegment,
    endSegment,
    measureAll: () => Promise.all(segmentsMs.map((_, index) => measure(index))),
    join,
    async discard() {
      await Promise.allSettled([joining]);
      await discardDraft(deps, draft, segments());
    },
  };
}
