import type { Db } from './database';

/** What every operation on the stored records needs. */
export interface Records {
  db: Db;
  /** The server's clock, which decides every expiry. */
  now: () => Date;
}
