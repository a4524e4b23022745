import { createEngine } from './engine';
import { type Report, reportOf } from './report';
import { runToEnd } from './steps';

/** Analyzes mono samples at 16 kHz, within ±1, in one synchronous call. NaN and ±Infinity count as 0. */
export function analyze(samples: Float32Array): Report {
  const engine = createEngine(samples.length);
  engine.push(samples);
  return reportOf(runToEnd(engine.finish()));
}
