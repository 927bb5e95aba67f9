import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').dropColumn('setPassword').execute();
  await schema.alterTable('sessions').addColumn('passwordChangeHash', 'text').execute();
}
