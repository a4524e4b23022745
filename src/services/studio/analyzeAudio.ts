import { ANALYSIS_RATE_HZ, createEngine, type VoiceAnalysis } from '@/analysis';
import { FULL_SCALE } from '@/audio/pcm';
import { openAudio } from '@/audio/reader';
import { createResampler, resampledCount } from '@/audio/resampling/resampler';
import type { ByteSource } from '@/audio/wav';
import { createPacer, runPaced } from '@/utils/pacer';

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
  const { rateHz, sampleCount, read } = await openAudio(source);
  const resampler = createResampler(rateHz, ANALYSIS_RATE_HZ, 'analysis');
  const engine = createEngine(resampledCount(sampleCount, rateHz, ANALYSIS_RATE_HZ), FULL_SCALE);

  for (let first = 0; first < sampleCount; first += READ_SAMPLES) {
    const samples = await read(first, READ_SAMPLES);
    for (let at = 0; at < samples.length; at += STEP_SAMPLES) {
      await pace();
      engine.push(resampler.push(samples.subarray(at, at + STEP_SAMPLES)));
    }
    onProgress?.((READING_SHARE * (first + samples.length)) / sampleCount);
  }
  engine.push(resampler.flush());

  const analysis = await runPaced(engine.finish(), signal);
  onProgress?.(1);
  return analysis;
}
