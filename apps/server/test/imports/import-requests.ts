import { callApi, createApprovedListing } from '../support/factories.ts';

export function sendPreviewRequest(server, user, file, options = {}, headers = {}) {
  const url = `/imports/preview?options=${encodeURIComponent(JSON.stringify(options))}`;
  return server.sendRequest(user, 'POST', url, Buffer.from(file), { 'content-type': 'text/csv', ...headers });
}

export async function previewFile(server, user, file, options, headers) {
  const { status, body } = await sendPreviewRequest(server, user, file, options, headers);
  if (status !== 200) throw new Error(`Preview failed: status=${status}, body=${JSON.stringify(body)}`);
  return body;
}

export async function applyUpdates(server, user, updates) {
  return (await callApi(server, user, 'POST', '/imports/updates', { updates })).results;
}

/** An approved one-bedroom with the reference A1, a rent of 24,000 and 2 vacant units. */
export function createImportedListing(server, overrides = {}) {
  return createApprovedListing(server, { importKey: 'reference:a-1', vacantUnitCount: 2, ...overrides });
}
