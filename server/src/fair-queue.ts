import { createQueue } from '@mens-social/core/queue';

type InLane = <Result>(lane: string, job: () => Promise<Result>) => Promise<Result>;

/** Jobs of one lane run one after another, and lanes side by side. */
export function createLanes(): InLane {
  const lastOf = new Map<string, Promise<unknown>>();
  return (lane, job) => {
    const done = Promise.resolve(lastOf.get(lane)).then(job);
    const last: Promise<unknown> = Promise.allSettled([done]).then(
      () => lastOf.get(lane) === last && lastOf.delete(lane),
    );
    lastOf.set(lane, last);
    return done;
  };
}

/** One job at a time, with the lanes taking turns, so that a long line holds up only itself. */
export function createFairQueue(): InLane {
  const [inLane, inTurn] = [createLanes(), createQueue()];
  return (lane, job) => inLane(lane, () => inTurn(job));
}
