import { LOWEST_MIDI } from '@/analysis/framing';
import { type Candidate, MAX_CANDIDATES } from './candidates';

/** What the first pass keeps of each frame, 65 bytes, for the final pass to decide on. */
export interface Evidence {
  frameCount: number;
  dbfs: Float32Array;
  /** The level of the band of sung fundamentals, which hiss and consonants barely reach. */
  bandDbfs: Float32Array;
  trebleDbfs: Float32Array;
  /** Of the clearest candidate that is not under the range; 0 when there is none. */
  clarity: Float32Array;
  candidateCount: Uint8Array;
  /** `MAX_CANDIDATES` places a frame, best first. */
  candidateMidi: Float32Array;
  candidateClarity: Float32Array;
}

const SUB_BASS_MIDI = LOWEST_MIDI - 0.5;

export const createEvidence = (frameCount: number): Evidence => ({
  frameCount,
  dbfs: new Float32Array(frameCount),
  bandDbfs: new Float32Array(frameCount),
  trebleDbfs: new Float32Array(frameCount),
  clarity: new Float32Array(frameCount),
  candidateCount: new Uint8Array(frameCount),
  candidateMidi: new Float32Array(frameCount * MAX_CANDIDATES),
  candidateClarity: new Float32Array(frameCount * MAX_CANDIDATES),
});

export function keepCandidates(evidence: Evidence, frame: number, candidates: Candidate[]): void {
  const { candidateMidi, candidateClarity } = evidence;
  const count = candidates.length < MAX_CANDIDATES ? candidates.length : MAX_CANDIDATES;
  let clearest = 0;
  for (let i = 0, at = frame * MAX_CANDIDATES; i < count; i++, at++) {
    const { midi, clarity } = candidates[i];
    candidateMidi[at] = midi;
    candidateClarity[at] = clarity;
    if (clarity > clearest && midi > SUB_BASS_MIDI) clearest = clarity;
  }
  evidence.candidateCount[frame] = count;
  evidence.clarity[frame] = clearest;
}
