import { createEngine } from '@/analysis/engine';
import { ANALYSIS_RATE_HZ } from '@/analysis/framing';
import { createResampler, resampledCount } from '@/analysis/resampler';
import type { VoiceAnalysis } from '@/analysis/types';
import { createPacer } from '@/utils/pacer';
import { type ByteSource, readSamples, readWavLayout } from '@/utils/wav';

const INT16_FULL_SCALE = 32_768;
/** Reads are large because each one crosses to native code. */
const READ_SAMPLES = 131_072;
/** A few milliseconds of work on Hermes. */
const STEP_SAMPLES = 8_192;
/** The final pass takes the rest of the time. */
const READING_SHARE = 0.9;

export interface AnalyzeOptions {
  signal?: AbortSignal;
  /** Called with a fraction that rises to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Analyzes a WAV file without holding its audio or blocking the JS thread. Null means that there was no
 * clear singing. Rejects with a WavError for an unreadable file, and once `signal` is aborted.
 */
export async function analyzeAudio(
  source: ByteSource,
  { signal, onProgress }: AnalyzeOptions = {},
): Promise<VoiceAnalysis | null> {
  const pace = createPacer(signal);
  const layout = await readWavLayout(source);
  const { rateHz, sampleCount } = layout;
  const resampler = createResampler(rateHz, ANALYSIS_RATE_HZ, 'analysis');
  const engine = createEngine(resampledCount(sampleCount, rateHz, ANALYSIS_RATE_HZ), INT16_FULL_SCALE);

  for (let first = 0; first < sampleCount; first += READ_SAMPLES) {
    const samples = await readSamples(source, layout, first, READ_SAMPLES);
    for (let at = 0; at < samples.length; at += STEP_SAMPLES) {
      await pace();
      engine.push(resampler.push(samples.subarray(at, at + STEP_SAMPLES)));
    }
    onProgress?.((READING_SHARE * (first + samples.length)) / sampleCount);
  }
  engine.push(resampler.flush());

  const steps = engine.finish();
  for (;;) {
    await pace();
    const step = steps.next();
    if (!step.done) continue;
    onProgress?.(1);
    return step.value;
  }
}
