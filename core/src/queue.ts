/** Runs jobs one after another. A job that fails rejects its own promise and holds up no other. */
export function createQueue(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const done = last.then(job);
    last = Promise.allSettled([done]);
    return done;
  };
}
