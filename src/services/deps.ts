import type { Database } from '@/db/database';
import type { Device } from '@/device/types';
import type { Notices } from './notices';

/** What every service is built on. */
export interface ServiceDeps {
  db: Database;
  device: Device;
  notices: Notices;
}
