/** Runs the queued jobs, and returns every text that `phone` has received. */
export async function listSmsTexts(server, { phone }) {
  await server.runQueuedJobs();
  return server.inbox.listTexts(phone);
}
