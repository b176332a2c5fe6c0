const POLL_INTERVAL_MS = 500;

/**
 * Sends SIGTERM to this process once its parent has exited. npm forwards SIGTERM only to the shell that runs a script,
 * and that shell exits without forwarding it.
 */
export function terminateWithParent(): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) process.kill(process.pid, 'SIGTERM');
  }, POLL_INTERVAL_MS).unref();
}
