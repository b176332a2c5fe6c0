import { dispatchEvent, openTab, pressAndConfirm } from './user-actions';

import type { TestApp } from './render-app';

export async function signOut() {
  await openTab('Account');
  await pressAndConfirm('Sign out');
}

export async function deleteAccount() {
  await openTab('Account');
  await pressAndConfirm('Delete my data');
}

export function rejectSession({ apiClient }: Pick<TestApp, 'apiClient'>) {
  return dispatchEvent(() => apiClient.emitEvent({ type: 'session_rejected' }));
}
