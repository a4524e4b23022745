import {
  clip,
  join,
  melody,
  mix,
  noise,
  silence,
  siren,
  TIMBRES,
  vibrato,
  voice,
} from '../../support/signals';
import {
  analyzeSinging,
  between,
  centsBetween,
  expectWithin,
  pitchesFrom,
  sungHz,
  worstCents,
} from './helpers';

/** The pitches across the whole range at which some frame of a steady note is off by more than `cents`. */
function mistunedPitches(noteAt, cents = 3) {
  return pitchesFrom(70, 1100, 49).filter((hz) => {
    const { pitchTrace } = analyzeSinging(noteAt({ hz, seconds: 0.3 }));
    return worstCents(between(pitchTrace, 60, 260), () => hz) > cents;
  });
}

describe('a steady note from 70 to 1100 Hz', () => {
  test.each(Object.keys(TIMBRES))('is within 3 cents with the %s timbre', (timbre) => {
    expect(mistunedPitches((note) => voice({ ...note, harmonics: TIMBRES[timbre] }))).toEqual([]);
  });

  test.each([-6, -44])('is within 3 cents at %d dBFS', (dbfs) => {
    expect(mistunedPitches((note) => voice({ ...note, dbfs }))).toEqual([]);
  });

  test('is unharmed by a DC offset', () => {
    expect(mistunedPitches((note) => voice(note).map((sample) => sample + 0.4))).toEqual([]);
  });

  test('is unharmed by clipping', () => {
    expect(mistunedPitches((note) => clip(voice({ ...note, dbfs: 3 })))).toEqual([]);
  });

  test('keeps its note in loud hiss', () => {
    expect(mistunedPitches((note) => mix(voice(note), noise({ seconds: 0.3, dbfs: -32 })), 15)).toEqual([]);
  });
});

test.each(['sine', 'mellow'])('a %s whistle above the range is a gap, not a lower octave', (timbre) => {
  const heard = pitchesFrom(1150, 7500, 30).filter((hz) => {
    const whistle = voice({ hz, seconds: 0.3, harmonics: TIMBRES[timbre] });
    const { pitchTrace } = analyzeSinging(join(voice({ hz: 440, seconds: 0.2 }), whistle));
    return sungHz(between(pitchTrace, 230, 500)).length > 0;
  });
  expect(heard).toEqual([]);
});

test('a glide that leaves the range ends at its edge', () => {
  const hz = siren(800, 1600, 2);
  const { pitchTrace } = analyzeSinging(voice({ hz, seconds: 2 }));
  expect(worstCents(between(pitchTrace, 50, 900), hz)).toBeLessThan(5);
  expect(sungHz(between(pitchTrace, 960, 2000))).toEqual([]);
});

test.each([110, 330, 880])(
  'the trace of a wide vibrato around %d Hz keeps its depth and timing',
  (centreHz) => {
    const hz = vibrato(centreHz, 150);
    const trace = between(analyzeSinging(voice({ hz, seconds: 1 })).pitchTrace, 60, 940);
    expectWithin(centsBetween(Math.max(...sungHz(trace)), centreHz), 143, 12);
    expectWithin(centsBetween(Math.min(...sungHz(trace)), centreHz), -143, 12);
    // At its steepest this vibrato moves 35 cents in 7 ms.
    expect(worstCents(trace, hz)).toBeLessThan(35);
  },
);

test.each([98, 220, 523])('legato octave leaps from %d Hz are followed both ways', (lowHz) => {
  const hz = melody([lowHz, 2 * lowHz], 0.3);
  const { pitchTrace } = analyzeSinging(voice({ hz, seconds: 1.5 }));
  const awayFromLeaps = pitchTrace.filter(({ tMs }) => tMs % 300 >= 50 && tMs % 300 <= 250);
  expect(worstCents(awayFromLeaps, hz)).toBeLessThan(5);
});

test.each([165, 220, 330])(
  'wide vibrato at %d Hz does not hand the note to a strong second harmonic',
  (centreHz) => {
    const hz = vibrato(centreHz, 150);
    const { pitchTrace } = analyzeSinging(voice({ hz, seconds: 1, harmonics: TIMBRES.strongSecond }));
    expect(worstCents(between(pitchTrace, 60, 940), hz)).toBeLessThan(50);
  },
);

test('a moment of roughness does not drop the note by an octave', () => {
  const subharmonic = join(silence(0.5), voice({ hz: 110, seconds: 0.2, harmonics: [1], dbfs: -30 }));
  const { pitchTrace } = analyzeSinging(mix(voice({ hz: 220, seconds: 1.2 }), subharmonic));
  expect(worstCents(between(pitchTrace, 60, 1140), () => 220)).toBeLessThan(50);
});

test.each([620, 740, 880])('a breathy soprano at %d Hz is not lost under her second harmonic', (hz) => {
  const note = voice({ hz: vibrato(hz, 40), seconds: 1, harmonics: [0.12, 1, 0.1] });
  const { pitchTrace } = analyzeSinging(mix(note, noise({ seconds: 1, dbfs: -42 })));
  expect(worstCents(between(pitchTrace, 60, 940), vibrato(hz, 40))).toBeLessThan(20);
});
