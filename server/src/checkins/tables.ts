export type CheckInTables = Record<never, never>;
