/** Gives `up` outputs for each `down` samples. It keeps nothing of the signal between calls. */
export interface RateFilter {
  /** How many samples an output depends on, to each side of the one that it lies at or after. */
  reach: number;
  /** `position` is that of the first output within `signal`, in 1/up of a sample. The next is `down` further. */
  fill(signal: Float32Array, position: number, output: Float32Array): void;
}
