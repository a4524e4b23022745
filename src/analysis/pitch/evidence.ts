import { type Candidate, MAX_CANDIDATES } from './candidates';

/** What the first pass keeps of each frame, 61 bytes, for the final pass to decide on. */
export interface Evidence {
  frameCount: number;
  dbfs: Float32Array;
  /** The level of the band that the pitch was found in, which hiss and consonants barely reach. */
  bandDbfs: Float32Array;
  /** Of the clearest candidate; 0 when there is none. */
  clarity: Float32Array;
  candidateCount: Uint8Array;
  /** `MAX_CANDIDATES` places a frame, best first. */
  candidateMidi: Float32Array;
  /** Above the cost of the frame's best. */
  candidateCost: Float32Array;
}

export const createEvidence = (frameCount: number): Evidence => ({
  frameCount,
  dbfs: new Float32Array(frameCount),
  bandDbfs: new Float32Array(frameCount),
  clarity: new Float32Array(frameCount),
  candidateCount: new Uint8Array(frameCount),
  candidateMidi: new Float32Array(frameCount * MAX_CANDIDATES),
  candidateCost: new Float32Array(frameCount * MAX_CANDIDATES),
});

export function keepCandidates(evidence: Evidence, frame: number, candidates: Candidate[]): void {
  const { candidateMidi, candidateCost } = evidence;
  let clearest = 0;
  for (let i = 0, at = frame * MAX_CANDIDATES; i < candidates.length; i++, at++) {
    const { midi, clarity, cost } = candidates[i];
    candidateMidi[at] = midi;
    candidateCost[at] = cost - candidates[0].cost;
    if (clarity > clearest) clearest = clarity;
  }
  evidence.candidateCount[frame] = candidates.length;
  evidence.clarity[frame] = clearest;
}
