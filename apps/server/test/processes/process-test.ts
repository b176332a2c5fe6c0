import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createCallbackBody } from '../../dev/daraja-simulator/daraja-prompt.ts';
import { it as serverTest } from '../support/server-test.ts';

/** For `expect.poll`. A worker polls for a scheduled job every 5 s. */
export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

async function startServerProcess({ dependencies: { config }, clock, daraja }) {
  const settings = JSON.stringify({ config, startTime: clock.now() });
  const child = fork(new URL('server-entry.ts', import.meta.url), [settings], { execArgv: [] });
  const exitEvent = once(child, 'exit');
  const [{ url }] = await once(child, 'message');

  async function postJson(path, body, headers) {
    const response = await fetch(new URL(path, url), {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    await response.text();
    return response.status;
  }

  return {
    /** Returns the HTTP status. */
    startBooking(seeker, listing) {
      const headers = { authorization: `Bearer ${seeker.token}` };
      return postJson('/bookings', { listingId: listing.id, phone: seeker.phone }, headers);
    },

    /** Delivers the booking's callback to this process, as a load balancer would. Returns the HTTP status. */
    sendCallback(bookingId) {
      const prompt = daraja.getPrompt(bookingId);
      return postJson(new URL(prompt.callbackUrl).pathname, createCallbackBody(prompt));
    },

    async setTime(time) {
      child.send({ time });
      await once(child, 'message');
    },

    async killProcess() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}

/** Enqueues the job that the schedule enqueues every minute, because waiting for the schedule takes up to 90 s. */
export async function enqueueQueryJobAfter({ clock, dependencies }, processes, duration) {
  clock.advanceTime(duration);
  await Promise.all(processes.map((serverProcess) => serverProcess.setTime(clock.now())));
  await dependencies.jobQueue.send('query-unresolved-payments');
}

/** Adds two server processes with job workers. They share the database and simulators of `server`, which runs no jobs. */
export const it = serverTest.extend('processes', async ({ server }, { onCleanup }) => {
  const processes = await Promise.all([startServerProcess(server), startServerProcess(server)]);
  onCleanup(() => Promise.all(processes.map((serverProcess) => serverProcess.killProcess())));
  return processes;
});
