import type { AccountTables } from './tables/accounts';
import type { CheckInTables } from './tables/checkins';
import type { GroupTables } from './tables/groups';
import type { MediaTables } from './tables/media';
import type { ModerationTables } from './tables/moderation';
import type { NotificationTables } from './tables/notifications';
import type { RecordTables } from './tables/records';
import type { SupportTables } from './tables/support';
import type { VerseTables } from './tables/verses';

/** Both databases run the same SQL: ids and days are text, instants are bigint milliseconds, flags are 0 or 1. */
export interface Tables
  extends
    AccountTables,
    NotificationTables,
    SupportTables,
    VerseTables,
    RecordTables,
    MediaTables,
    GroupTables,
    CheckInTables,
    ModerationTables {
  /** `Order[]` as JSON, on their way from a command to the servers. */
  relayedEvents: { id: string; orders: string };
  migrations: { number: number };
  jobs: { name: string; dueAt: number };
  throttles: { key: string; count: number; endsAt: number };
}
