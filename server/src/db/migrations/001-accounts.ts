import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { key, owner, required } from './columns';

const user = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text', required)
      .addColumn('displayName', 'text', required)
      .addColumn('timezone', 'text', required)
      .addColumn('photoKey', 'text')
      .addColumn('revision', 'bigint', (column) => column.notNull().defaultTo(0))
      .addColumn('suspendedAt', 'bigint')
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('usersByPhoto').on('users').column('photoKey'),
    schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('userId', 'text', owner)
      .addColumn('appVersion', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastSeenAt', 'bigint', required),
    schema.createIndex('sessionsByUser').on('sessions').column('userId'),
    schema
      .createTable('knownNetworks')
      .addColumn('userId', 'text', owner)
      .addColumn('networkHash', 'text', required)
      .addColumn('lastSeenAt', 'bigint', required)
      .addPrimaryKeyConstraint('knownNetworksKey', ['userId', 'networkHash']),
    schema
      .createTable('passwordResets')
      .addColumn('userId', 'text', (column) => key(user(column)))
      .addColumn('requestedAt', 'bigint', required)
      .addColumn('codeHash', 'text')
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required)
      .addColumn('mailDueAt', 'bigint'),
    schema
      .createTable('userSettings')
      .addColumn('userId', 'text', owner)
      .addColumn('name', 'text', required)
      .addColumn('json', 'text', required)
      .addColumn('editedAt', 'bigint', required)
      .addPrimaryKeyConstraint('userSettingsKey', ['userId', 'name']),
    schema
      .createTable('notifications')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', owner)
      .addColumn('actorId', 'text', user)
      .addColumn('kind', 'text', required)
      .addColumn('title', 'text', required)
      .addColumn('body', 'text', required)
      .addColumn('groupId', 'text')
      .addColumn('checkInId', 'text')
      .addColumn('commentId', 'text')
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('notificationsByUser').on('notifications').columns(['userId', 'createdAt', 'id']),
    ...['actorId', 'groupId', 'checkInId', 'commentId'].map((column) =>
      schema.createIndex(`notifications_${column}`).on('notifications').column(column),
    ),
    schema
      .createTable('notificationLog')
      .addColumn('userId', 'text', owner)
      .addColumn('kind', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('sentAt', 'bigint', required)
      .addColumn('repeatsAt', 'bigint')
      .addPrimaryKeyConstraint('notificationLogKey', ['userId', 'kind', 'key']),
    schema
      .createTable('tickets')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', owner)
      .addColumn('type', 'text', required)
      .addColumn('text', 'text', required)
      .addColumn('appVersion', 'text', required)
      .addColumn('status', 'text', required)
      .addColumn('answer', 'text')
      .addColumn('createdAt', 'bigint', required),
    schema.createIndex('ticketsByUser').on('tickets').columns(['userId', 'createdAt', 'id']),
    schema.createTable('jobs').addColumn('name', 'text', key).addColumn('dueAt', 'bigint', required),
    schema
      .createTable('throttles')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', required)
      .addColumn('endsAt', 'bigint', required),
  ];
  for (const step of steps) await step.execute();
}
