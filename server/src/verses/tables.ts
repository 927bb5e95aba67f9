export type VerseTables = Record<never, never>;
