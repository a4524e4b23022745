import { FREE_ANALYSIS_OVER_MS, MIN_ANALYSIS_MS } from '@/constants/limits';

export type AnalyzeAccess = { kind: 'subscriber' | 'free' | 'paywall' } | { kind: 'disabled'; hint: string };

export function analyzeAccess(facts: {
  durationMs: number;
  proActive: boolean;
  freeAnalysisUsed: boolean;
}): AnalyzeAccess {
  if (facts.proActive) {
    return facts.durationMs >= MIN_ANALYSIS_MS
      ? { kind: 'subscriber' }
      : { kind: 'disabled', hint: `Needs at least ${MIN_ANALYSIS_MS / 1000} s` };
  }
  if (facts.freeAnalysisUsed) return { kind: 'paywall' };
  return facts.durationMs > FREE_ANALYSIS_OVER_MS
    ? { kind: 'free' }
    : { kind: 'disabled', hint: `Needs over ${FREE_ANALYSIS_OVER_MS / 1000} s` };
}
