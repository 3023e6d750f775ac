export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order given. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Runs the task now or, if it is running, once more afterwards for all who asked meanwhile. */
export function coalescing<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const inTurn = takingTurns();
  let waiting: Promise<Result> | undefined;
  return () => {
    waiting ??= inTurn(() => {
      waiting = undefined;
      return task();
    });
    return waiting;
  };
}
