import type { Kysely } from 'kysely';
import { childOf, key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('checkIns')
      .addColumn('id', 'text', key)
      .addColumn('groupId', 'text', childOf('groups'))
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('date', 'text', required)
      .addColumn('habits', 'text', required)
      .addColumn('points', 'integer', required)
      .addColumn('photoKey', 'text', (column) => column.references('photos.key'))
      .addColumn('photo', 'text')
      .addColumn('note', 'text')
      .addColumn('sharpenCount', 'integer', required)
      .addColumn('commentCount', 'integer', required)
      .addColumn('late', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('updatedAt', 'bigint', required)
      .addUniqueConstraint('checkInsOncePerDay', ['userId', 'groupId', 'date']),
    schema.createIndex('checkInsInFeedOrder').on('checkIns').columns(['groupId', 'date', 'createdAt', 'id']),
    schema.createIndex('checkInsByPhoto').on('checkIns').column('photoKey').where('photoKey', 'is not', null),
    schema
      .createTable('deletedCheckIns')
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('groupId', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('deletedAt', 'bigint', required)
      .addPrimaryKeyConstraint('deletedCheckInsKey', ['userId', 'groupId', 'date']),
    schema
      .createTable('sharpens')
      .addColumn('checkInId', 'text', childOf('checkIns'))
      .addColumn('userId', 'text', childOf('users'))
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('sharpensKey', ['checkInId', 'userId']),
    schema.createIndex('sharpensByUser').on('sharpens').column('userId'),
    schema
      .createTable('comments')
      .addColumn('id', 'text', key)
      .addColumn('checkInId', 'text', childOf('checkIns'))
      .addColumn('position', 'integer', required)
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
      .addColumn('text', 'text', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('commentsInOrder', ['checkInId', 'position']),
    schema.createIndex('commentsByUser').on('comments').column('userId'),
  ];
  for (const step of steps) await step.execute();
}
