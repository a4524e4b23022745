import { deleteMark, insertMarks, type Mark, marksOfTake, setMarkText } from '@/db/marks';
import { markProblem, refuse } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';

/** Marks that are nearer to each other than this could not be told apart. */
const SAME_MOMENT_MS = 100;

/** The moments that the singer has marked in saved takes. */
export interface Marks {
  ofTake(takeId: string): Promise<Mark[]>;
  /** Resolves to false, and adds nothing, if that moment is marked already. */
  add(takeId: string, atMs: number): Promise<boolean>;
  setText(id: string, text: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createMarks({ db, device }: ServiceDeps): Marks {
  return {
    ofTake: (takeId) => db.read((sql) => marksOfTake(sql, takeId)),
    add: (takeId, atMs) =>
      db.write(async (sql) => {
        const others = await marksOfTake(sql, takeId);
        if (others.some((other) => Math.abs(other.atMs - atMs) < SAME_MOMENT_MS)) return false;
        await insertMarks(sql, [{ id: device.system.newId(), takeId, atMs, text: '' }]);
        return true;
      }),
    async setText(id, text) {
      refuse(markProblem(text));
      await db.write((sql) => setMarkText(sql, id, text));
    },
    remove: (id) => db.write((sql) => deleteMark(sql, id)),
  };
}
