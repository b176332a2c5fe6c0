import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ApiError } from '../../src/api/api-error';
import { getMapState } from '../device-actions';
import { createListing, createUnlockedListing, LISTING_ID } from '../factories';
import { openEmptyForm } from '../render-listing-form';
import { renderOwnListing, selectListingAction, startButtonAction } from '../render-own-listing';
import { dispatchEvent, enterText, pressButton, pressElement } from '../user-actions';

/** Opens a listing's edit form at the details step. */
async function renderEditForm(overrides = {}) {
  const app = await renderOwnListing(overrides);
  await selectListingAction('Edit');
  await pressButton('Next');
  return app;
}

async function renderDuplicateForm() {
  const app = await renderOwnListing();
  await selectListingAction('Make a copy');
  await enterText('Title', 'Second unit');
  return app;
}

async function submitFromDetailsStep() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Submit');
}

describe('an old edit draft', () => {
  /** Drafts a new title, applies `newerChanges` on the server, and reopens the draft. */
  async function reopenStaleDraft(newerChanges) {
    const app = await renderEditForm();
    await enterText('Title', 'Drafted title');
    await pressButton('Close');
    app.updateListing(newerChanges);
    app.apiClient.getUnlockedListing.mockResolvedValue({ ...createUnlockedListing(), revision: 'newer' });
    await pressButton(/Tap to finish/);
    return app;
  }

  it('shows both values of a field that both sides changed', async () => {
    await reopenStaleDraft({ title: 'Newer title' });

    expect(screen.getByText('Now: Newer title')).toBeOnTheScreen();
    expect(screen.getByText('Your change: Drafted title')).toBeOnTheScreen();
  });

  it('submits its own changes on top of the newer ones', async () => {
    const { apiClient } = await reopenStaleDraft({ rentKes: 26_000 });
    await pressButton('Keep my changes');

    await submitFromDetailsStep();

    expect(apiClient.saveListing.mock.lastCall?.[1]).toMatchObject({
      title: 'Drafted title',
      rentKes: 26_000,
      expectedRevision: 'newer',
    });
  });

  it('can be replaced with the newer values', async () => {
    await reopenStaleDraft({ title: 'Newer title' });

    await pressButton('Delete my changes');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Newer title');
  });

  it('is not submitted over a change that was made on the last step', async () => {
    const { apiClient, updateListing } = await renderEditForm();
    await pressButton('Next');
    await pressButton('Next');
    updateListing({ rentKes: 26_000 });

    await pressButton('Submit');

    expect(screen.getByText('Now: KES 26,000')).toBeOnTheScreen();
    expect(apiClient.saveListing).not.toHaveBeenCalled();
  });

  it('warns of a review when the listing was approved meanwhile', async () => {
    const { updateListing } = await renderEditForm({ status: 'pending' });
    await enterText('Rent per month', '30,000');
    await pressButton('Close');
    updateListing({ status: 'approved', lockedUnitCount: 1 });

    await pressButton(/Tap to finish/);

    expect(screen.getByText(/This change needs a review.*1 active reservation/)).toBeOnTheScreen();
  });
});

describe('the review warning above an open keyboard', () => {
  beforeEach(() => jest.mocked(useKeyboardState).mockReturnValue(true));
  afterEach(() => jest.mocked(useKeyboardState).mockReturnValue(false));

  it('is hidden on the details step', async () => {
    await renderEditForm();

    await enterText('Rent per month', '30,000');

    expect(screen.queryByText(/This change needs a review/)).toBeNull();
  });

  it('is shown on the step with Submit', async () => {
    await renderEditForm();
    await enterText('Rent per month', '30,000');

    await pressButton('Next');
    await pressButton('Next');

    expect(screen.getByText(/This change needs a review/)).toBeOnTheScreen();
  });
});

it('shows the reason of a rejection in the edit form', async () => {
  await renderEditForm({ status: 'rejected', rejectReason: 'The photos are blurred.' });

  expect(screen.getByText('Why it was rejected')).toBeOnTheScreen();
});

describe('after a lost Submit response', () => {
  async function submitAndLoseResponse() {
    const app = await renderDuplicateForm();
    const { state, saveListing } = app.apiClient;
    saveListing.mockImplementationOnce(async (id, { title, photoIds }) => {
      state.listings.unshift(createListing({ id, title, photoIds, status: 'pending', isOwner: true }));
      throw new ApiError('timeout');
    });
    await submitFromDetailsStep();
    return app;
  }

  it('only the pending listing remains', async () => {
    const { device } = await submitAndLoseResponse();

    await pressButton('Close');

    expect(screen.getAllByText('Second unit')).toHaveLength(1);
    expect(device.storage.valuesByKey.get('drafts.v1.user-1')).not.toContain('Second unit');
  });

  it('a later change remains as an edit of the listing', async () => {
    await submitAndLoseResponse();
    await enterText('Name', 'Grace Wanjiru');

    await pressButton('Close');

    expect(screen.getByText('Changes not sent')).toBeOnTheScreen();
  });
});

it('keeps the screen that is open when a late Submit response arrives', async () => {
  const { apiClient } = await renderDuplicateForm();
  const response = Promise.withResolvers();
  apiClient.saveListing.mockReturnValue(response.promise);
  await pressButton('Next');
  await pressButton('Next');
  await startButtonAction('Submit');
  await pressButton('Close');
  await openEmptyForm();

  await dispatchEvent(() => response.resolve(createListing({ id: LISTING_ID, status: 'pending' })));

  expect(screen.getByText('Show the home')).toBeOnTheScreen();
});

it('keeps the photos that are stored after the form closes', async () => {
  const { device } = await renderOwnListing();
  const secondPhoto = Promise.withResolvers();
  device.photos.pickPhotos.mockResolvedValue({ status: 'picked', uris: ['file:///1', 'file:///2', 'file:///3'] });
  device.photos.storePhoto.mockResolvedValueOnce('first.jpg').mockReturnValueOnce(secondPhoto.promise);
  await openEmptyForm();
  await pressButton('Add photo');
  await pressButton('Close');

  await dispatchEvent(() => secondPhoto.resolve('second.jpg'));

  await pressButton(/Tap to finish/);
  expect(screen.getAllByRole('button', { name: /^Options for photo/ })).toHaveLength(3);
});

it("uploads a duplicate's own copies when the server has deleted the original's photos", async () => {
  const { apiClient, device } = await renderDuplicateForm();
  apiClient.saveListing.mockRejectedValueOnce(new ApiError('photo_missing'));

  await submitFromDetailsStep();

  expect(device.photos.readPhoto).toHaveBeenCalledWith('downloaded.jpg');
  expect(screen.getByText('Pending review')).toBeOnTheScreen();
});

it('hides the error summary once no field shows an error', async () => {
  await renderDuplicateForm();
  await pressButton('Next');
  await pressButton('Next');
  await enterText('Name', '');
  await pressButton('Submit');
  await enterText('Name', 'Grace Wanjiru');

  await pressButton('Add another contact');

  expect(screen.queryByText(/marked in red/)).toBeNull();
});

it('draws no pin until one is set', async () => {
  const { device } = await renderOwnListing();
  await openEmptyForm();
  await pressButton('Add photo');
  await pressButton('Next');
  await pressElement('checkbox', 'Bedsitter');
  await enterText('Rent per month', '24,000');

  await pressButton('Next');

  expect(getMapState(device)).not.toHaveProperty('pin');
});
