const turns = new Map<string, Promise<unknown>>();

/** Runs `work` once this process's earlier work of the same `key` has ended. Never call it inside a transaction. */
export function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  const turn: Promise<Result> = (turns.get(key) ?? Promise.resolve())
    .then(work, work)
    .finally(() => turns.get(key) === turn && turns.delete(key));
  turns.set(key, turn);
  return turn;
}
