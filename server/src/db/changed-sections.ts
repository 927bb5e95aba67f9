import type { SectionName } from '@mens-social/core/sync/schemas';
import { sql } from 'kysely';
import type { Db } from './database';

/** Keeps a statement's parameters under both databases' limits. */
const USERS_PER_STATEMENT = 5000;

/** The sections of users' pulls that one write has changed. */
export class ChangedSections {
  /** By user id. `writer` is set only if that phone made every one of the changes. */
  readonly hints = new Map<string, { sections: Set<SectionName>; writer?: string }>();
  private readonly raised = new Map<SectionName, Set<string>>();

  hint(userId: string, section: SectionName, writer?: string): void {
    const hint = this.hints.get(userId) ?? { sections: new Set(), writer };
    if (hint.writer !== writer) hint.writer = undefined;
    hint.sections.add(section);
    this.hints.set(userId, hint);
  }

  raise(userId: string, section: SectionName): void {
    this.hint(userId, section);
    this.raised.set(section, (this.raised.get(section) ?? new Set<string>()).add(userId));
  }

  /** Call last in the write. Counters are locked after all other rows and in order of id, to avoid deadlocks. */
  async storeVersions(db: Db): Promise<void> {
    for (const [section, userIds] of this.raised) {
      const waiting = [...userIds].sort();
      while (waiting.length > 0)
        await db
          .insertInto('sectionVersions')
          .columns(['userId', 'section', 'version'])
          .expression(
            db
              .selectFrom('users')
              .select(['id', sql.lit(section).as('section'), sql.lit(1).as('version')])
              .where('id', 'in', waiting.splice(0, USERS_PER_STATEMENT))
              .orderBy('id'),
          )
          .onConflict((conflict) =>
            conflict
              .columns(['userId', 'section'])
              .doUpdateSet((eb) => ({ version: eb('sectionVersions.version', '+', 1) })),
          )
          .execute();
    }
  }
}
