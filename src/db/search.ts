import { and, type Column, or, type SQL, sql } from 'drizzle-orm';
import { searchWords } from '@/utils/text';

/** Every word of the query is in one of the columns. `instr` has no wildcards, so the query is only text. */
export const matching = (query: string, ...columns: Column[]): SQL | undefined =>
  and(
    ...searchWords(query).map((word) => or(...columns.map((column) => sql`instr(${column}, ${word}) > 0`))),
  );
