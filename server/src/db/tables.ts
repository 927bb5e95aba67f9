import type { AccountTables } from '../accounts/tables';
import type { CheckInTables } from '../checkins/tables';
import type { GroupTables } from '../groups/tables';
import type { HabitTables } from '../habits/tables';
import type { MediaTables } from '../media/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NoteTables } from '../notes/tables';
import type { NotificationTables } from '../notifications/tables';
import type { SupportTables } from '../support/tables';
import type { VerseTables } from '../verses/tables';

/** Both databases run the same SQL: ids and days are text, instants are bigint milliseconds, flags are 0 or 1. */
export interface Tables
  extends
    AccountTables,
    NotificationTables,
    SupportTables,
    VerseTables,
    NoteTables,
    HabitTables,
    MediaTables,
    GroupTables,
    CheckInTables,
    ModerationTables {
  migrations: { number: number };
  jobs: { name: string; dueAt: number };
  throttles: { key: string; count: number; endsAt: number };
}
