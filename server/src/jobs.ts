import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import type { Trx } from './db/database';
import type { Log } from './log';

const TICK_MS = 15_000;
/** A start this long after the last run is more likely a wrong year than a long rest. */
const LEAP_MS = 180 * DAY_MS;
const DOUBT_MS = 2 * DAY_MS;
const DOUBT_ROW = 'clock in doubt';

interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
  /** Does no harm if the date is wrong, so it runs while the clock is in doubt. */
  anyDate: boolean;
  /** Spares the database a claim that is known to be early. */
  claimedAt: number;
  /** A job that failed is tried again at each tick until it succeeds. */
  state: 'idle' | 'running' | 'failed';
}

interface JobContext {
  write<Result>(work: (trx: Trx) => Promise<Result>): Promise<Result>;
  now(): number;
  log: Log;
}

/** Work that goes on beside requests. A shutdown waits for it. */
export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly running = new Set<Promise<unknown>>();
  private timer?: NodeJS.Timeout;
  private doubt?: { lastRunAt: number; until: number };
  /** Long work that can be taken up again checks this between its steps. */
  stopping = false;

  constructor(private readonly ctx: JobContext) {}

  /** Runs once per period among all the processes that share the database. A failed run is retried within a minute. */
  every(name: string, everyMs: number, run: () => Promise<unknown>, { anyDate = false } = {}): void {
    this.jobs.push({ name, everyMs, run, anyDate, claimedAt: -Infinity, state: 'idle' });
  }

  /** Starts work that nobody waits for. */
  inBackground(name: string, run: () => Promise<unknown>): void {
    const task = run()
      .catch((err: unknown) => this.ctx.log.error({ err, job: name }, 'A job failed'))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  /** Call before serving. After a leap nothing expires for two days, in which the operator can put the clock right. */
  async checkClock(): Promise<void> {
    const now = this.ctx.now();
    const dated = this.jobs.filter(({ anyDate }) => !anyDate).map(({ name }) => name);
    this.doubt = await this.ctx.write(async (trx) => {
      const rows = await trx.selectFrom('jobs').selectAll().orderBy('dueAt', 'desc').execute();
      const lastRunAt = rows.find(({ name }) => dated.includes(name))?.dueAt ?? now;
      await trx.deleteFrom('jobs').where('name', '=', DOUBT_ROW).execute();
      if (now - lastRunAt < LEAP_MS) return undefined;
      const until = Math.min(now + DOUBT_MS, rows.find(({ name }) => name === DOUBT_ROW)?.dueAt ?? Infinity);
      await trx
        .insertInto('jobs')
        .values({ name: DOUBT_ROW, dueAt: until })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return { lastRunAt, until };
    });
    if (this.believedNow() < now)
      this.ctx.log.warn(
        {},
        'The date is over 180 days past the last run. Check the clock: nothing expires for two days',
      );
  }

  /** The time to go by before ending anything for its age: that of the last run, while the clock is in doubt. */
  believedNow(): number {
    const now = this.ctx.now();
    return this.doubt && now < this.doubt.until && now - this.doubt.lastRunAt >= LEAP_MS ? this.doubt.lastRunAt : now;
  }

  start(): void {
    this.runDue();
    this.timer = setInterval(() => this.runDue(), TICK_MS).unref();
  }

  runDue(): void {
    const now = this.ctx.now();
    if (this.believedNow() >= now) this.doubt = undefined;
    for (const job of this.jobs) {
      if (job.state === 'running' || (this.doubt && !job.anyDate)) continue;
      const isDue = now < job.claimedAt || now >= job.claimedAt + job.everyMs;
      if (isDue || job.state === 'failed') this.inBackground(job.name, () => this.attempt(job));
    }
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    this.stopping = true;
    clearInterval(this.timer);
    await this.settled();
  }

  private async attempt(job: Job): Promise<void> {
    let claimed = job.state === 'failed';
    job.state = 'running';
    try {
      claimed ||= await this.claim(job);
      if (claimed) await job.run();
      job.state = 'idle';
    } catch (error) {
      job.state = claimed ? 'failed' : 'idle';
      throw error;
    }
  }

  private async claim(job: Job): Promise<boolean> {
    const now = this.ctx.now();
    const dueAt = now + job.everyMs;
    const claimed = await this.ctx.write((trx) =>
      trx
        .insertInto('jobs')
        .values({ name: job.name, dueAt })
        .onConflict((conflict) =>
          conflict
            .column('name')
            .doUpdateSet({ dueAt })
            // A time more than a period away was set by a clock that ran ahead.
            .where((eb) => eb('jobs.dueAt', '<=', now).or('jobs.dueAt', '>', dueAt + MINUTE_MS)),
        )
        .returning('name')
        .executeTakeFirst(),
    );
    if (claimed) job.claimedAt = now;
    return claimed !== undefined;
  }
}
