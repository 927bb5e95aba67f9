import type { Kysely } from 'kysely';
import { key, owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('erasures')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('eraseComments', 'integer', required),
    schema
      .createTable('endedSessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('reason', 'text', required),
    schema.createIndex('endedSessionsByUser').on('endedSessions').column('userId'),
    schema.alterTable('sessions').addColumn('setPassword', 'integer', (column) => column.notNull().defaultTo(0)),
    schema
      .createTable('knownDevices')
      .addColumn('userId', 'text', owner)
      .addColumn('keyHash', 'text', required)
      .addColumn('lastSeenAt', 'bigint', required)
      .addPrimaryKeyConstraint('knownDevicesKey', ['userId', 'keyHash']),
    schema
      .createTable('emailChanges')
      .addColumn('userId', 'text', (column) => owner(column).primaryKey())
      .addColumn('email', 'text', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    schema
      .createTable('oldAddresses')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', owner)
      .addColumn('email', 'text', required)
      .addColumn('changedAt', 'bigint', required)
      .addColumn('mailDueAt', 'bigint', required),
    // The export reads these in order, a slice at a time.
    ...['comments', 'sharpens', 'suggestions'].flatMap((table) => [
      schema.dropIndex(`${table}ByUser`),
      schema.createIndex(`${table}ByUser`).on(table).columns(['userId', 'createdAt']),
    ]),
    schema.createIndex('photosByAge').on('photos').columns(['userId', 'createdAt']),
  ];
  for (const step of steps) await step.execute();
}
