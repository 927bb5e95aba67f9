import { DAY_MS, MINUTE_MS } from '@mens-social/core/days';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import type { EmailLogKind } from '../db/tables/notifications';
import { errorCode, RefusalError } from '../errors';
import { reachMailServer, sendMail } from '../mail';
import { isWithin, refund, spend, type Allowance } from '../throttle';
import { dayIn } from '../zones';
import { failureOf } from './failures';
import { recipients, type Recipient } from './recipients';
import { closeRefusedMailbox } from './unsubscribe';

const RETRY_AFTER_MS = 10 * MINUTE_MS;
/** After this many in one round the fault is probably the mail server's, and the rest can wait a minute. */
const MOST_FAILURES = 5;
/** Longer than any timezone's day can come round again. */
const LOGGED_FOR_MS = 3 * DAY_MS;

/** A part of `MAIL_PER_DAY`, named as the log names it. */
export interface Share {
  of: 'emails' | 'reminders' | 'nudges';
  limit: number;
}

export interface Letter {
  subject: string;
  text: string;
  /** Its entries in the notification log. It is sent only if none of them is there yet. */
  entries: { kind: EmailLogKind; key: string }[];
  /** What it counts against, beside the whole of `MAIL_PER_DAY`. */
  shares?: Share[];
  /** Changes to his mailbox that are stored with the entries, and taken back with them. */
  progress?: Pick<Recipient, 'activityDueAt' | 'activityMailedUpTo'>;
}

/** `later` means that he is still owed the letter. `over cap` means that today's allowance is used up. */
export type Outcome = 'done' | 'later' | 'over cap';

class Withdrawn extends Error {}

/**
 * One minute's sending. A letter is entered in the notification log before it is sent, so neither a restart nor
 * another process sends it again. It is taken out only when the mail server has said that it did not deliver it.
 */
export class Round {
  /** The moment for which this round plans. */
  readonly now: number;
  private reachable?: boolean;
  private failures = 0;
  private readonly usedUp = new Set<Share['of']>();

  constructor(readonly ctx: Context) {
    this.now = ctx.now();
  }

  /** Nothing more can be sent in this round. */
  get ended(): boolean {
    return this.ctx.jobs.stopping || this.reachable === false || this.failures >= MOST_FAILURES;
  }

  async send(to: Recipient, letter: Letter): Promise<Outcome> {
    const shares: Share[] = [...(letter.shares ?? []), { of: 'emails', limit: this.ctx.settings.mailPerDay }];
    if (shares.some(({ of }) => this.usedUp.has(of))) return 'over cap';
    // A server that is down is found out before the log is written, so that an outage loses nothing.
    this.reachable ??= await this.reach();
    if (this.ended) return 'later';
    try {
      await this.ctx.write((trx) => this.claim(trx, to, letter, shares));
    } catch (error) {
      if (error instanceof Withdrawn) return 'done';
      if (!(error instanceof RefusalError)) throw error;
      await this.tellOfCap(shares);
      return 'over cap';
    }
    return this.deliver(to, letter, shares);
  }

  private reach(): Promise<boolean> {
    return reachMailServer(this.ctx.settings.smtpUrl ?? '').then(
      () => true,
      (error: unknown) => {
        this.ctx.log.warn(
          { code: errorCode(error) },
          'The mail server cannot be reached, so reminders and activity wait',
        );
        return false;
      },
    );
  }

  private allowance({ of, limit }: Share): Allowance {
    return { key: `${of} mailed on ${dayIn('UTC', this.now)}`, limit, windowMs: DAY_MS };
  }

  /** Throws, which undoes it all, if the letter must not be sent. */
  private async claim(trx: Trx, to: Recipient, { entries, progress }: Letter, shares: Share[]): Promise<void> {
    const { userId, unsubscribeKey, activityMailedUpTo } = to;
    const stillHis = await recipients(trx, this.now)
      .where((eb) => eb.and({ userId, unsubscribeKey, ...(progress && { activityMailedUpTo }) }))
      .executeTakeFirst();
    if (!stillHis) throw new Withdrawn();
    const entered = await trx
      .insertInto('notificationLog')
      .values(entries.map((entry) => ({ userId, ...entry, sentAt: this.now, repeatsAt: this.now + LOGGED_FOR_MS })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .execute();
    if (entered.length < entries.length) throw new Withdrawn();
    if (progress) await trx.updateTable('mailboxes').set(progress).where('userId', '=', userId).execute();
    for (const share of shares)
      await spend(this.ctx, trx, [this.allowance(share)]).catch((error: unknown) => {
        if (error instanceof RefusalError) this.usedUp.add(share.of);
        throw error;
      });
  }

  private async release(trx: Trx, to: Recipient, { entries, progress }: Letter, shares: Share[]): Promise<void> {
    const { userId, activityDueAt, activityMailedUpTo } = to;
    await trx
      .deleteFrom('notificationLog')
      .where((eb) => eb.or(entries.map((entry) => eb.and({ userId, ...entry }))))
      .execute();
    await trx
      .updateTable('mailboxes')
      .set({ retryAt: this.now + RETRY_AFTER_MS, ...(progress && { activityDueAt, activityMailedUpTo }) })
      .where('userId', '=', userId)
      .execute();
    await refund(
      trx,
      shares.map((share) => this.allowance(share)),
    );
  }

  private async deliver(to: Recipient, letter: Letter, shares: Share[]): Promise<Outcome> {
    const { ctx } = this;
    const stopAt = `${ctx.settings.publicUrl}/unsubscribe/${to.unsubscribeKey}`;
    const text = `${letter.text}\n\n-- \nYou asked Christian Men’s Social for these emails. To stop them:\n${stopAt}\n`;
    try {
      await sendMail(ctx, { id: to.userId, email: to.email }, letter.subject, text, {
        'List-Unsubscribe': `<${stopAt}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        'Auto-Submitted': 'auto-generated',
      });
      return 'done';
    } catch (error) {
      const failure = failureOf(error);
      // The mail server's own words are left out, since they quote the address.
      ctx.log.warn({ userId: to.userId, code: errorCode(error), failure }, 'An email was not sent');
      this.failures += 1;
      // It may have gone down since the round began.
      this.reachable = undefined;
      if (failure === 'bad address') await closeRefusedMailbox(ctx, to.unsubscribeKey);
      if (failure !== 'refused') return 'done';
      await ctx.write((trx) => this.release(trx, to, letter, shares));
      return 'later';
    }
  }

  /** Says so once a day for each share. */
  private async tellOfCap(shares: Share[]): Promise<void> {
    for (const share of shares.filter(({ of }) => this.usedUp.has(of))) {
      const once = { ...this.allowance(share), limit: 1 };
      if (await this.ctx.write((trx) => isWithin(this.ctx, trx, { ...once, key: `cap on ${once.key}` })))
        this.ctx.log.warn({ limit: share.limit }, `MAIL_PER_DAY allows no more ${share.of} until midnight UTC`);
    }
  }
}
