import type { ColumnDefinitionBuilder } from 'kysely';

// Released migrations are built from these, so what each one means must never change.
type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();

export const required: Column = (column) => column.notNull();

/** Names a row of `table`, and is deleted with it. */
export const childOf =
  (table: string): Column =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export const owner = childOf('users');
