import { addDays, daysBetween, type Day } from '../days';
import type { Streak } from './schemas';

/** Each milestone in days, with its congratulation. */
export const MILESTONE_WORDS: Record<number, string> = {
  3: 'Three days running. This is how a habit begins.',
  7: 'A full week in the Word. Well done.',
  14: 'Two weeks, through good days and busy ones.',
  30: 'A month of showing up. The roots are going down.',
  50: 'Fifty days. Tell a brother what you have learned.',
  100: 'A hundred days of daily bread.',
  365: 'A whole year, and God was faithful in every day of it.',
};

export const MILESTONES: readonly number[] = Object.keys(MILESTONE_WORDS).map(Number);

/** A run of days read in a row, both ends included. A list of runs is oldest first, and no two of them touch. */
export interface UnbrokenDays {
  first: Day;
  last: Day;
}

const lengthOf = (run: UnbrokenDays): number => daysBetween(run.first, run.last) + 1;

/** The runs once `days` are read too. Neither the order of the days nor a repeat makes a difference. */
export function withDays(runs: readonly UnbrokenDays[], days: readonly Day[]): UnbrokenDays[] {
  const pieces = [...runs, ...days.map((day) => ({ first: day, last: day }))];
  pieces.sort((a, b) => (a.first < b.first ? -1 : 1));
  const joined: UnbrokenDays[] = [];
  for (const piece of pieces) {
    const open = joined.at(-1);
    if (!open || daysBetween(open.last, piece.first) > 1) joined.push({ ...piece });
    else if (piece.last > open.last) open.last = piece.last;
  }
  return joined;
}

/** A run stays alive until a whole day has passed unread. After travel westward, its last day can be after `today`. */
export function streakOf(runs: readonly UnbrokenDays[], today: Day): Streak {
  const latest = runs.at(-1);
  return {
    current: latest && daysBetween(latest.last, today) <= 1 ? lengthOf(latest) : 0,
    best: Math.max(0, ...runs.map(lengthOf)),
    lastReadDate: latest?.last ?? null,
  };
}

export function daysRead(runs: readonly UnbrokenDays[]): number {
  return runs.reduce((total, run) => total + lengthOf(run), 0);
}

export const RECENT_DAYS = 30;

/** How many of the last `RECENT_DAYS` he read. Today is among them only once it is read. */
export function recentDaysRead(runs: readonly UnbrokenDays[], today: Day): number {
  const to = (runs.at(-1)?.last ?? '') >= today ? today : addDays(today, -1);
  const from = addDays(to, 1 - RECENT_DAYS);
  const recent = runs.filter(({ first, last }) => last >= from && first <= to);
  return daysRead(
    recent.map(({ first, last }) => ({ first: first < from ? from : first, last: last > to ? to : last })),
  );
}

export function nextMilestone(length: number): number | undefined {
  return MILESTONES.find((milestone) => milestone > length);
}

export interface Reached {
  milestone: number;
  date: Day;
}

const reachedBy = (run: UnbrokenDays, milestone: number): Reached => ({
  milestone,
  date: addDays(run.first, milestone - 1),
});

/** Each milestone that he has ever reached, with the day when he first did. */
export function milestonesEarned(runs: readonly UnbrokenDays[]): Reached[] {
  return MILESTONES.flatMap((milestone) => {
    const run = runs.find((candidate) => lengthOf(candidate) >= milestone);
    return run ? [reachedBy(run, milestone)] : [];
  });
}

/** The highest milestone that a run of `after` has reached and that no part of that run had reached `before`. */
export function milestoneGained(before: readonly UnbrokenDays[], after: readonly UnbrokenDays[]): Reached | undefined {
  let highest: Reached | undefined;
  let next = 0;
  for (const run of after) {
    let longestPart = 0;
    for (let part = before[next]; part && part.last <= run.last; part = before[++next]) {
      longestPart = Math.max(longestPart, lengthOf(part));
    }
    const milestone = MILESTONES.filter((mark) => mark > longestPart && mark <= lengthOf(run)).at(-1);
    if (milestone && milestone >= (highest?.milestone ?? 0)) highest = reachedBy(run, milestone);
  }
  return highest;
}
