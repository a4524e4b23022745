import * as v from 'valibot';

const isDate = v.check((text: string) => !Number.isNaN(Date.parse(text)));
const day = v.pipe(v.string(), v.isoDate(), isDate);
const instant = v.pipe(v.string(), isDate);
const integer = v.pipe(v.number(), v.integer());
/** 1 is Monday and 7 is Sunday. */
const weekday = v.pipe(integer, v.minValue(1), v.maxValue(7));

const purchase = { planId: v.nullable(v.string()), expiresAt: v.nullable(instant) };

/** The shape of each small value that is kept outside the database, by its key. */
export const SHAPES = {
  habit: v.object({ practiceDays: v.array(day) }),
  onboarded: v.boolean(),
  reminder: v.object({
    enabled: v.boolean(),
    /** Local HH:mm. */
    time: v.pipe(v.string(), v.isoTime()),
    weekdays: v.pipe(v.array(weekday), v.nonEmpty()),
    scheduledIds: v.array(v.string()),
  }),
  entitlement: v.nullable(v.object({ ...purchase, proActive: v.boolean(), checkedAt: instant })),
  localPurchase: v.object(purchase),
  /** What the singer has set, by exercise id. */
  warmUps: v.record(v.string(), v.partial(v.object({ startMidi: integer, topMidi: integer, bpm: integer }))),
};

export type StoredKey = keyof typeof SHAPES;
export type Stored<Key extends StoredKey> = v.InferOutput<(typeof SHAPES)[Key]>;

/** The values of a fresh install. */
export const FRESH: { [Key in StoredKey]: Stored<Key> } = {
  habit: { practiceDays: [] },
  onboarded: false,
  reminder: { enabled: false, time: '18:00', weekdays: [1, 2, 3, 4, 5, 6, 7], scheduledIds: [] },
  entitlement: null,
  localPurchase: { planId: null, expiresAt: null },
  warmUps: {},
};
