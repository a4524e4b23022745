import { QUIET_DBFS } from '@/analysis/framing';
import { midiOfHz } from '@/audio/noteNames';
import { MAX_CANDIDATES } from './candidates';
import type { Evidence } from './evidence';
import type { TakeLevels } from './levels';

/** The second and third harmonics of 50 and 60 Hz. The fundamentals are below the range. */
const MAINS_MIDI = [100, 120, 150, 180].map(midiOfHz);
const MAINS_TOLERANCE = 0.25;
/** Neither a rumble nor a buzz, whose many harmonics repeat only below the range, has so clear a pitch. */
const NOTE_CLARITY = 0.9;

const AT_FLOOR_DB = 4;
/** Between a soft phrase, 25 dB under the singing, and a hum at 30. */
const FAR_UNDER_DB = 27.5;
const UNDER_DB = 10;
/** About a voice's whole range of levels. Further under, a swell in the room's rumble is likelier than a note. */
const DYNAMIC_RANGE_DB = 40;

/**
 * Whether a frame's pitch belongs to the room. No sign is enough alone: a voice can be very soft, can sing
 * 100 Hz, and is itself the floor of a take without pauses.
 */
export function isHum(evidence: Evidence, { sungDbfs, floorDbfs }: TakeLevels, frame: number): boolean {
  const dbfs = evidence.dbfs[frame];
  const unclear = evidence.clarity[frame] < NOTE_CLARITY;
  if (unclear && dbfs < sungDbfs - DYNAMIC_RANGE_DB) return true;

  const atFloor = evidence.bandDbfs[frame] < floorDbfs + AT_FLOOR_DB;
  const farUnder = dbfs < sungDbfs - FAR_UNDER_DB;
  if (atFloor === farUnder) return atFloor;

  const midi = evidence.candidateMidi[frame * MAX_CANDIDATES];
  const atMains = MAINS_MIDI.some((mains) => Math.abs(midi - mains) < MAINS_TOLERANCE);
  if (farUnder) return atMains;
  const faint = dbfs < QUIET_DBFS || dbfs < sungDbfs - UNDER_DB;
  return faint && (atMains || unclear);
}
