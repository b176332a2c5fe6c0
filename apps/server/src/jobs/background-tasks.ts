import type { Logger } from 'pino';

/** Tracks work that continues after its request is answered, so that shutdown can wait for it. */
export interface BackgroundTasks {
  /** The returned promise resolves when `task` settles. A rejection is logged. */
  addTask(task: Promise<void>): Promise<void>;
  waitForAll(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<void>>();
  return {
    addTask(task) {
      const runningTask = task
        .catch((error) => logger.error({ err: error }, 'Background task failed'))
        .finally(() => runningTasks.delete(runningTask));
      runningTasks.add(runningTask);
      return runningTask;
    },
    async waitForAll() {
      await Promise.all(runningTasks);
    },
  };
}
