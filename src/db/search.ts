import { and, eq, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { UNLABELED } from '@/constants/vocabulary';
import { searchKey, searchWords } from '@/utils/text';
import { marks, songs, takes } from './schema';

export interface TakeSearch {
  query?: string;
  starredOnly?: boolean;
}

/** `instr` has no wildcards, so a query is only text. */
const holds = (key: SQLWrapper, word: string): SQL => sql`instr(${key}, ${word}) > 0`;

const takeHolds = (word: string): SQL | undefined =>
  or(
    holds(sql`coalesce(${songs.titleSearch}, ${searchKey(UNLABELED)})`, word),
    holds(takes.noteSearch, word),
    sql`${takes.id} in (select ${marks.takeId} from ${marks} where ${holds(marks.textSearch, word)})`,
  );

/** For takes joined with their songs. Each word of the query must be in the title, the note or a mark. */
export const takeMatches = ({ query = '', starredOnly }: TakeSearch): SQL | undefined =>
  and(starredOnly ? eq(takes.starred, true) : undefined, ...searchWords(query).map(takeHolds));

export const titleMatches = (query: string): SQL | undefined =>
  and(...searchWords(query).map((word) => holds(songs.titleSearch, word)));

/** The text of a take's first mark that holds any word of the query. */
export function firstMarkWith(query: string): SQL<string | null> {
  const anyWord = or(...searchWords(query).map((word) => holds(marks.textSearch, word)));
  const found = and(eq(marks.takeId, takes.id), anyWord);
  return sql`(select ${marks.text} from ${marks} where ${found} order by ${marks.atMs} limit 1)`;
}
