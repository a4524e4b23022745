import { connect } from './connect';
import type { SqlConnection } from './types';

export const openSql = (): Promise<SqlConnection> =>
  connect().catch((cause: Error) => {
    throw new Error(`Your journal could not be opened: ${cause.message}`, { cause });
  });
