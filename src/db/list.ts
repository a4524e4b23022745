import { type SQL, sql } from 'drizzle-orm';

/** Any number of values as a subquery. They go as one parameter, because SQLite limits the number of those. */
export const listOf = (values: (string | null)[]): SQL =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;
