import { measurePeaks } from '@/audio/waveform';
import * as takes from '@/db/takes';
import { excerptOf } from '@/rules/excerpt';
import type { ServiceDeps } from '@/services/deps';
import type { Habit } from '@/services/habit';
import { withTakeAudio } from './audioFile';
import { createDeleting, type Deleting } from './deleting';
import { relabel, type TakeLabel } from './label';
import { createSizes, type Sizes } from './sizes';
import { createSongs, type Songs } from './songs';

/** The saved takes and their songs. */
export interface Archive extends Songs, Deleting, Sizes {
  take(id: string): Promise<takes.Take | null>;
  takes(filter: takes.TakeFilter, limit: number, after?: takes.Take): Promise<takes.Take[]>;
  neighbours(take: takes.Take): Promise<takes.Neighbours>;
  relabel(takeId: string, label: TakeLabel): Promise<void>;
  starTake(takeId: string, starred: boolean): Promise<void>;
  markOpened(takeId: string): Promise<void>;
  countListen(takeId: string): Promise<void>;
  /** Measures and stores the take's waveform, unless it has one. */
  ensureWaveform(takeId: string): Promise<void>;
}

const withExcerpt = (take: takes.Take, query: string): takes.Take => ({
  ...take,
  excerpt: excerptOf([take.note, take.foundMark ?? ''], query),
});

export function createArchive(deps: ServiceDeps, habit: Habit): Archive {
  const { db, device } = deps;
  const drawing = new Set<string>();
  const take: Archive['take'] = async (id) => (await db.read((sql) => takes.findTake(sql, id))) ?? null;

  return {
    ...createSongs(deps),
    ...createDeleting(deps, habit),
    ...createSizes(deps),
    take,
    async takes(filter, limit, after) {
      const { query } = filter;
      const page = await db.read((sql) => takes.pageOfTakes(sql, filter, limit, after));
      return query ? page.map((found) => withExcerpt(found, query)) : page;
    },
    neighbours: (of) => db.read((sql) => takes.findNeighbours(sql, of)),
    relabel: (id, label) => db.write((sql) => relabel(sql, id, label, device.system.newId)),
    starTake: (id, starred) => db.write((sql) => takes.updateTake(sql, id, { starred })),
    markOpened: (id) =>
      db.write((sql) => takes.updateTake(sql, id, { lastListenedAt: new Date().toISOString() })),
    async countListen(id) {
      await db.write((sql) => takes.countListen(sql, id));
      await habit.awardMilestones({ listens: 1 });
    },
    async ensureWaveform(id) {
      const found = await take(id);
      if (!found || found.peaks || drawing.has(id)) return;
      drawing.add(id);
      try {
        const peaks = await withTakeAudio(device.files.audio, found.filePath, measurePeaks);
        await db.write((sql) => takes.updateTake(sql, id, { peaks }));
      } finally {
        drawing.delete(id);
      }
    },
  };
}
