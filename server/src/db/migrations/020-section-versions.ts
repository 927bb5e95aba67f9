import type { Kysely } from 'kysely';
import { owner, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('sectionVersions')
    .addColumn('userId', 'text', owner)
    .addColumn('section', 'text', required)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('sectionVersionsKey', ['userId', 'section'])
    .execute();
}
