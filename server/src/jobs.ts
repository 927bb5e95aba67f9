import type { Trx } from './db/database';
import type { Log } from './log';

const TICK_MS = 15_000;

interface Job {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
  /** Spares the database a claim that is known to be early. */
  notBefore: number;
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
  /** Long work that can be taken up again checks this between its steps. */
  stopping = false;

  constructor(private readonly ctx: JobContext) {}

  /** Runs once per period among all the processes that share the database. A failed run waits for the next period. */
  every(name: string, everyMs: number, run: () => Promise<unknown>): void {
    this.jobs.push({ name, everyMs, run, notBefore: 0 });
  }

  /** Starts work that nobody waits for. */
  inBackground(name: string, run: () => Promise<unknown>): void {
    const task = run()
      .catch((err: unknown) => this.ctx.log.error({ err, job: name }, 'A job failed'))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  start(): void {
    this.runDue();
    this.timer = setInterval(() => this.runDue(), TICK_MS).unref();
  }

  runDue(): void {
    for (const job of this.jobs.filter(({ notBefore }) => notBefore <= this.ctx.now()))
      this.inBackground(job.name, async () => (await this.claim(job)) && job.run());
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    this.stopping = true;
    clearInterval(this.timer);
    await this.settled();
  }

  private async claim(job: Job): Promise<boolean> {
    const now = this.ctx.now();
    const dueAt = now + job.everyMs;
    const claimed = await this.ctx.write((trx) =>
      trx
        .insertInto('jobs')
        .values({ name: job.name, dueAt })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }).where('jobs.dueAt', '<=', now))
        .returning('name')
        .executeTakeFirst(),
    );
    if (claimed) job.notBefore = dueAt;
    return claimed !== undefined;
  }
}
