/** The least and greatest value in each bucket of frames. Both are NaN where every frame is. */
export interface Tier {
  framesPerBucket: number;
  low: Float32Array;
  high: Float32Array;
}

/** A trace at every resolution, from one frame a bucket to one bucket in all. */
export type Pyramid = Tier[];

function halved({ framesPerBucket, low, high }: Tier): Tier {
  const count = Math.ceil(low.length / 2);
  const last = low.length - 1;
  const lows = new Float32Array(count);
  const highs = new Float32Array(count);
  for (let bucket = 0; bucket < count; bucket++) {
    const left = 2 * bucket;
    const right = left < last ? left + 1 : left;
    // A comparison with NaN is false, so a gap gives way to its neighbour on either side.
    const leftIsGap = low[left] !== low[left];
    lows[bucket] = leftIsGap || low[right] < low[left] ? low[right] : low[left];
    highs[bucket] = leftIsGap || high[right] > high[left] ? high[right] : high[left];
  }
  return { framesPerBucket: 2 * framesPerBucket, low: lows, high: highs };
}

/** Buckets count from the take's start, so panning never changes what they hold. */
export function buildPyramid(values: Float32Array): Pyramid {
  const tiers = [{ framesPerBucket: 1, low: values, high: values }];
  while (tiers[tiers.length - 1].low.length > 1) tiers.push(halved(tiers[tiers.length - 1]));
  return tiers;
}

/** The finest tier with at most one bucket a point. */
export const tierFor = (pyramid: Pyramid, framesPerPoint: number): Tier =>
  pyramid.find((tier) => tier.framesPerBucket >= framesPerPoint) ?? pyramid[pyramid.length - 1];

export interface Extremes {
  low: number;
  high: number;
}

export function extremesOf(pyramid: Pyramid): Extremes {
  const { low, high } = pyramid[pyramid.length - 1];
  return { low: low[0], high: high[0] };
}

/** A search reads about this many buckets, so it may look that small a share beyond its frames. */
const SEARCHED_BUCKETS = 128;

/** The extremes of the frames `first..last`. Where all are gaps, `low` is greater than `high`. */
export function extremesWithin(pyramid: Pyramid, first: number, last: number): Extremes {
  const tier = tierFor(pyramid, (last - first) / SEARCHED_BUCKETS);
  let [low, high] = [Infinity, -Infinity];
  for (
    let bucket = Math.floor(first / tier.framesPerBucket);
    bucket <= last / tier.framesPerBucket;
    bucket++
  ) {
    if (tier.low[bucket] < low) low = tier.low[bucket];
    if (tier.high[bucket] > high) high = tier.high[bucket];
  }
  return { low, high };
}
