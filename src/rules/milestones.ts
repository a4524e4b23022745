export interface HabitCounts {
  takes: number;
  streak: number;
  listens: number;
  compares: number;
}

interface Milestone {
  code: string;
  title: string;
  goal: string;
  counts: keyof HabitCounts;
  target: number;
}

/** In the order that a singer is likely to reach them. */
export const MILESTONES = [
  { code: 'first_take', title: 'First take', goal: 'Save a take', counts: 'takes', target: 1 },
  {
    code: 'first_listen_back',
    title: 'First listen back',
    goal: 'Listen to a take',
    counts: 'listens',
    target: 1,
  },
  { code: 'streak_3', title: '3-day streak', goal: 'Sing 3 days in a row', counts: 'streak', target: 3 },
  { code: 'first_compare', title: 'First compare', goal: 'Compare two takes', counts: 'compares', target: 1 },
  { code: 'streak_7', title: '7-day streak', goal: 'Sing 7 days in a row', counts: 'streak', target: 7 },
  { code: 'takes_10', title: '10 takes', goal: 'Save 10 takes', counts: 'takes', target: 10 },
  { code: 'streak_30', title: '30-day streak', goal: 'Sing 30 days in a row', counts: 'streak', target: 30 },
  { code: 'takes_50', title: '50 takes', goal: 'Save 50 takes', counts: 'takes', target: 50 },
] as const satisfies Milestone[];

export type MilestoneCode = (typeof MILESTONES)[number]['code'];

export const milestonesReached = (counts: Partial<HabitCounts>): MilestoneCode[] =>
  MILESTONES.filter((milestone) => (counts[milestone.counts] ?? 0) >= milestone.target).map(
    ({ code }) => code,
  );
