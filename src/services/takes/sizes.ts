import { hasLooseFiles, looseFiles, measuredBytes, storeSizes, unmeasuredFiles } from '@/db/sizes';
import type { Take } from '@/db/takes';
import type { ServiceDeps } from '@/services/deps';

/** A browser answers in order, so asking for every file's size at once would hold up a recording. */
const SIZES_AT_ONCE = 200;

/** The room that audio takes. Asking for thousands of sizes is slow, so each take's is asked once and stored. */
export interface Sizes {
  usedBytes(): Promise<number>;
  bytesOf(takes: Take[]): Promise<number>;
  storeNewSizes(): Promise<void>;
}

export function createSizes({ db, device }: ServiceDeps): Sizes {
  const { audio } = device.files;

  async function measure(names: string[]): Promise<Record<string, number>> {
    const bytesByFile: Record<string, number> = {};
    for (let from = 0; from < names.length; from += SIZES_AT_ONCE) {
      const batch = names.slice(from, from + SIZES_AT_ONCE);
      await Promise.all(batch.map(async (name) => (bytesByFile[name] = await audio.sizeOf(name))));
    }
    return bytesByFile;
  }

  const total = async (names: string[]): Promise<number> =>
    Object.values(await measure(names)).reduce((sum, bytes) => sum + bytes, 0);

  return {
    async usedBytes() {
      const inFolder = (await db.read(hasLooseFiles)) ? await audio.names() : [];
      const { known, others } = await db.read(async (sql) => ({
        known: await measuredBytes(sql),
        others: [...(await unmeasuredFiles(sql)), ...(await looseFiles(sql, inFolder))],
      }));
      return known + (await total(others));
    },
    bytesOf: (takes) => total(takes.map(({ filePath }) => filePath)),
    async storeNewSizes() {
      const names = await db.read(unmeasuredFiles);
      if (names.length === 0) return;
      const bytesByFile = await measure(names);
      await db.write((sql) => storeSizes(sql, bytesByFile));
    },
  };
}
