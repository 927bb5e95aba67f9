export type HabitTables = Record<never, never>;
