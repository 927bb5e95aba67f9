/** Brings a notebook near its limits without writing all those notes. */
export const setNoteCounts = (server, member, live: number, deleted = 0) =>
  server.ctx.write((trx) =>
    trx
      .insertInto('recordCounts')
      .values({ userId: member.id, kind: 'notes', live, deleted })
      .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet({ live, deleted }))
      .execute(),
  );
