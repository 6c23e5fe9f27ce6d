import {setTimeout} from 'node:timers/promises';

const DRAIN_TIMEOUT_MS = 3000;

/** Runs work that a response must not wait for, such as delivering mail. */
export function createBackgroundTasks(logger) {
  const pendingTasks = new Set();
  return {
    run(name, callback) {
      const task = callback()
        .catch((error) =>
          logger.error({error, task: name}, 'background task failed'),
        )
        .finally(() => pendingTasks.delete(task));
      pendingTasks.add(task);
    },

    /** Waits up to DRAIN_TIMEOUT_MS for the pending tasks. */
    async drain() {
      await Promise.race([
        Promise.all(pendingTasks),
        setTimeout(DRAIN_TIMEOUT_MS, null, {ref: false}),
      ]);
    },
  };
}
