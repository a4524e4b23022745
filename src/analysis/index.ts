/** The rest of the app comes in here. */
export { align, type Alignment } from './alignment/align';
export { otherSide, type Pair, type Path, type Side, startTogether, timeInOther } from './alignment/timeMap';
export { warpPitch } from './alignment/warp';
export { analyze } from './analyze';
export { createEngine } from './engine';
export { ANALYSIS_RATE_HZ, frameAt, frameTimeMs, HOP_MS, MAX_HZ, MIN_HZ } from './framing';
export type { Drift } from './measures/drift';
export type { Dynamics, Moment } from './measures/dynamics';
export { findHighlights, type Highlights, type PhraseTag, type Sustain } from './measures/highlights';
export { lastStarted, noteAt } from './measures/lookup';
export { spellingOf } from './measures/spelling';
export { NO_CLEAR_SINGING, type Report, reportOf } from './report';
export type * from './types';
export { ENGINE_VERSION } from './version';
