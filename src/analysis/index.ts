/** The rest of the app comes in here. */
export { analyze } from './analyze';
export { createEngine } from './engine';
export { ANALYSIS_RATE_HZ, frameAt, frameTimeMs, HOP_MS, MAX_HZ, MIN_HZ } from './framing';
export { spellingOf } from './measures/spelling';
export { NO_CLEAR_SINGING, type Report, reportOf } from './report';
export type * from './types';
export { ENGINE_VERSION } from './version';
