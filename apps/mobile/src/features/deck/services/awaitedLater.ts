/** For work that runs alongside other work: its failure waits to be awaited, and is not unhandled. */
export function awaitedLater<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => undefined);
  return work;
}
