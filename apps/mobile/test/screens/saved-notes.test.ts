import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_ID, LISTING_TITLE } from '../factories';
import { renderSignedInApp, restartApp, type TestApp } from '../render-app';
import { deleteAccount, rejectSession } from '../session-actions';
import { advanceTime, dispatchEvent, enterText, pressButton } from '../user-actions';

const NOTE = 'Close to Mum';
const STORAGE_KEY = 'unsent-notes.v1.user-1';
const RETRY_INTERVAL_MS = 60_000;
const CACHE_WRITE_DELAY_MS = 500;
const SHEET_ANIMATION_MS = 500;

async function openSavedListings(note = '') {
  const apiClient = createInMemoryApiClient({
    listings: [createListing()],
    savedListingIds: [LISTING_ID],
    notesByListingId: { [LISTING_ID]: note },
  });
  const app = await renderSignedInApp({ apiClient });
  await pressButton('Saved homes');
  return app;
}

async function typeNote(text: string) {
  await pressButton(/note on/);
  await enterText(LISTING_TITLE, text);
}

async function saveNote(text: string) {
  await typeNote(text);
  await pressButton('Save');
}

function setOnline({ apiClient, device }: TestApp, isOnline: boolean) {
  apiClient.state.isReachable = isOnline;
  return dispatchEvent(() => device.setConnected(isOnline));
}

async function saveNoteOffline() {
  const app = await openSavedListings();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  await setOnline(app, false);
  await saveNote(NOTE);
  return app;
}

function getServerNote({ apiClient }: TestApp) {
  return apiClient.state.notesByListingId[LISTING_ID];
}

describe('editing a note', () => {
  it('sends it once and shows it in the list', async () => {
    const { apiClient } = await openSavedListings();

    await saveNote(` ${NOTE} `);
    await advanceTime(RETRY_INTERVAL_MS);

    expect(apiClient.setSavedNote.mock.calls).toEqual([[LISTING_ID, { note: NOTE }]]);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('removes it when the text is cleared', async () => {
    const app = await openSavedListings(NOTE);

    await saveNote('');

    expect(getServerNote(app)).toBe('');
  });

  it('saves it when the sheet is closed', async () => {
    const app = await openSavedListings();
    await typeNote(NOTE);

    await pressButton('Close');
    await advanceTime(SHEET_ANIMATION_MS);

    expect(getServerNote(app)).toBe(NOTE);
  });

  it('saves it when the app goes to the background', async () => {
    const app = await openSavedListings();
    await typeNote(NOTE);

    await dispatchEvent(() => app.device.setForeground(false));

    expect(getServerNote(app)).toBe(NOTE);
  });

  it('retries after a timeout', async () => {
    const app = await openSavedListings();
    app.apiClient.setSavedNote.mockRejectedValueOnce(new ApiError('timeout'));
    await saveNote(NOTE);

    await advanceTime(RETRY_INTERVAL_MS);

    expect(getServerNote(app)).toBe(NOTE);
  });

  it('sends an edit that was made during the previous request', async () => {
    const app = await openSavedListings();
    app.apiClient.setSavedNote.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2000)));
    await saveNote('First text');

    await saveNote(NOTE);
    await advanceTime(2000);

    expect(getServerNote(app)).toBe(NOTE);
  });
});

describe('a note written offline', () => {
  it('says that only the phone has it', async () => {
    await saveNoteOffline();

    expect(screen.getByText(/^Kept on this phone/)).toBeOnTheScreen();
  });

  it('is shown after a restart', async () => {
    await restartApp(await saveNoteOffline());

    await pressButton('Saved homes');

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    const app = await saveNoteOffline();

    await setOnline(app, true);

    expect(getServerNote(app)).toBe(NOTE);
  });

  it('stays in storage when the session is rejected', async () => {
    const { apiClient, device } = await saveNoteOffline();

    await rejectSession({ apiClient });

    expect(device.storage.valuesByKey.get(STORAGE_KEY)).toContain(NOTE);
  });
});

it('deletes an unsent note with the account', async () => {
  const { apiClient, device } = await openSavedListings();
  apiClient.setSavedNote.mockRejectedValue(new ApiError('timeout'));
  await saveNote(NOTE);
  await pressButton('Go back');

  await deleteAccount();

  expect(device.storage.valuesByKey.has(STORAGE_KEY)).toBe(false);
});

describe('removing a listing that has a note', () => {
  it('asks first', async () => {
    const { apiClient } = await openSavedListings(NOTE);

    await pressButton('Remove from saved homes');

    expect(screen.getByText('Your note on it will be deleted too.')).toBeOnTheScreen();
    expect(apiClient.removeSavedListing).not.toHaveBeenCalled();
  });

  it('removes it after the confirmation', async () => {
    await openSavedListings(NOTE);
    await pressButton('Remove from saved homes');

    await pressButton('Remove');

    expect(screen.getByText('No saved homes yet.')).toBeOnTheScreen();
  });

  it('discards an unsent note, which would save the listing again', async () => {
    const app = await openSavedListings();
    app.apiClient.setSavedNote.mockRejectedValueOnce(new ApiError('timeout'));
    await saveNote(NOTE);

    await pressButton('Remove from saved homes');
    await pressButton('Remove');
    await advanceTime(RETRY_INTERVAL_MS);

    expect(app.apiClient.setSavedNote).toHaveBeenCalledTimes(1);
  });
});
