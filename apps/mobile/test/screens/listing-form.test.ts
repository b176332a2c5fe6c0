import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createFakeDevice } from '../create-fake-device';
import { switchDeviceToKiswahili } from '../device-actions';
import { restartApp, type TestApp } from '../render-app';
import { renderCompletedForm, renderEmptyForm } from '../render-listing-form';
import { advanceTime, dispatchEvent, enterText, openTab, pressButton } from '../user-actions';

const AUTOSAVE_DELAY_MS = 400;
const UPLOAD_RETRY_DELAY_MS = 8000;

async function addPhotos({ device }: TestApp, photoCount: number) {
  const uris = Array.from({ length: photoCount }, (_, index) => `file:///cache/${index}.jpg`);
  device.photos.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });
  await pressButton('Add photo');
}

function countPhotos() {
  return screen.queryAllByRole('button', { name: /^Options for photo/ }).length;
}

describe('picking photos', () => {
  it('keeps 10 with a message when 9 are attached and the picker returns 3', async () => {
    const app = await renderEmptyForm();
    await addPhotos(app, 9);

    await addPhotos(app, 3);

    expect(countPhotos()).toBe(10);
    expect(screen.getByText('A listing can have 10 photos. We kept the first 10.')).toBeOnTheScreen();
  });

  it.each([
    { sourceLabel: 'Take a photo', expectedExplanation: /Camera access is off/ },
    { sourceLabel: 'Add photo', expectedExplanation: /Photo access is off/ },
  ])('explains a denial of $sourceLabel', async ({ sourceLabel, expectedExplanation }) => {
    const { device } = await renderEmptyForm();
    device.photos.pickPhotos.mockResolvedValue({ status: 'denied' });

    await pressButton(sourceLabel);

    expect(screen.getByText(expectedExplanation)).toBeOnTheScreen();
  });

  it.each(['Take a photo', 'Add photo'])('opens Settings after a denial of %s', async (sourceLabel) => {
    const { device } = await renderEmptyForm();
    device.photos.pickPhotos.mockResolvedValue({ status: 'denied' });
    await pressButton(sourceLabel);

    await pressButton('Open Settings');

    expect(device.links.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('uploads', () => {
  it('retry a transient failure on their own, and only for the photo that failed', async () => {
    const app = await renderEmptyForm();
    app.apiClient.uploadPhoto.mockRejectedValueOnce(new ApiError('timeout'));
    await addPhotos(app, 2);

    await advanceTime(UPLOAD_RETRY_DELAY_MS);

    expect(app.device.photos.readPhoto.mock.calls.flat()).toEqual(['photo-1.jpg', 'photo-2.jpg', 'photo-1.jpg']);
    expect(screen.queryByText(/Not sent|Uploading/)).toBeNull();
  });

  it('do not retry a photo that the server refused', async () => {
    const app = await renderEmptyForm();
    app.apiClient.uploadPhoto.mockRejectedValue(new ApiError('photo_invalid'));
    await addPhotos(app, 1);

    await advanceTime(UPLOAD_RETRY_DELAY_MS);

    expect(app.apiClient.uploadPhoto).toHaveBeenCalledTimes(1);
    expect(screen.getByText("We couldn't read that photo. Choose another one.")).toBeOnTheScreen();
  });

  it('wait for a connection', async () => {
    const app = await renderEmptyForm();
    await dispatchEvent(() => app.device.setConnected(false));
    await addPhotos(app, 1);
    expect(app.apiClient.uploadPhoto).not.toHaveBeenCalled();

    await dispatchEvent(() => app.device.setConnected(true));

    expect(app.apiClient.uploadPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('a draft', () => {
  it('reopens with the new photo after the app is killed while the camera is open', async () => {
    const app = await renderEmptyForm();
    await addPhotos(app, 1);
    app.device.photos.pickPhotos.mockReturnValue(new Promise(() => {}));
    await pressButton('Take a photo');
    const restartedDevice = createFakeDevice();
    restartedDevice.photos.getPendingPhotos.mockResolvedValue(['file:///cache/camera.jpg']);

    await restartApp(app, restartedDevice);

    expect(countPhotos()).toBe(2);
  });

  it('keeps its step and text after a restart', async () => {
    const app = await renderEmptyForm();
    await addPhotos(app, 1);
    await pressButton('Next');
    await enterText('Rent per month', 'KSh 15,000/=');
    await advanceTime(AUTOSAVE_DELAY_MS);

    await restartApp(app);
    await openTab('My Listings');
    await pressButton(/Tap to finish/);

    expect(screen.getByLabelText('Rent per month')).toHaveDisplayValue('KSh 15,000/=');
  });

  it.each([
    { event: 'the session expires', emitEvent: (app) => app.apiClient.emitEvent({ type: 'session_rejected' }) },
    { event: 'the app enters the background', emitEvent: (app) => app.device.setForeground(false) },
  ])('is stored at once when $event', async ({ emitEvent }) => {
    const app = await renderCompletedForm();
    await enterText('Name', 'Grace Wanjiru');

    await dispatchEvent(() => emitEvent(app));

    expect(app.device.storage.valuesByKey.get('drafts.v1.user-1')).toContain('Grace Wanjiru');
  });

  it('shows that it could not be stored', async () => {
    const { device } = await renderCompletedForm();
    device.storage.setItem.mockRejectedValue(new Error('Database or disk is full'));

    await enterText('Name', 'Grace Wanjiru');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Draft not saved')).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  it('sends the parsed values of a version 1 draft', async () => {
    const { apiClient } = await renderCompletedForm();

    await pressButton('Submit');

    expect(apiClient.saveListing).toHaveBeenCalledWith(
      'e58b2c90-7d13-4a6f-b2c8-91f0d4a3e7b5',
      expect.objectContaining({
        rentKes: 8500,
        monthlyChargesKes: null,
        photoIds: ['9a6c3e15-b7d2-48f0-8c41-2d5e7f0b9a68'],
        contacts: [{ name: 'Peter Kamau', role: 'caretaker', phone: '+254722000111' }],
      }),
    );
  });

  it('sends the pin that was dragged on the map', async () => {
    const { apiClient } = await renderCompletedForm();
    const coordinates = { lat: -1.2101, lng: 36.7802 };
    await pressButton('Back');
    await fireEvent(screen.getByLabelText(/^Map\./), 'message', JSON.stringify({ type: 'pinMoved', coordinates }));
    await pressButton('Next');

    await pressButton('Submit');

    expect(apiClient.saveListing.mock.lastCall?.[1]).toMatchObject(coordinates);
  });

  it('replaces the draft with the pending listing in My Listings', async () => {
    await renderCompletedForm();

    await pressButton('Submit');

    expect(screen.getByText('Pending review')).toBeOnTheScreen();
    expect(screen.queryByText('Draft')).toBeNull();
  });

  it('uploads the photos again after photo_missing', async () => {
    const { apiClient } = await renderCompletedForm();
    apiClient.saveListing.mockRejectedValueOnce(new ApiError('photo_missing'));
    apiClient.uploadPhoto.mockResolvedValue({ id: '5c8e1b47-92d6-4a30-bf15-e3a7d0c6482f', url: '/3' });

    await pressButton('Submit');

    expect(apiClient.saveListing.mock.lastCall?.[1].photoIds).toEqual(['5c8e1b47-92d6-4a30-bf15-e3a7d0c6482f']);
  });

  it('does not send an invalid form', async () => {
    const { apiClient } = await renderCompletedForm();
    await enterText('Name', '');

    await pressButton('Submit');

    expect(screen.getByText("Enter this contact's name")).toBeOnTheScreen();
    expect(apiClient.saveListing).not.toHaveBeenCalled();
  });

  it('is disabled offline', async () => {
    const { device } = await renderCompletedForm();

    await dispatchEvent(() => device.setConnected(false));

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });
});

it("relabels a filled field when the phone's language changes", async () => {
  const app = await renderEmptyForm();
  await addPhotos(app, 1);
  await pressButton('Next');
  await enterText('Rent per month', '24,000');

  await switchDeviceToKiswahili(app.device);

  expect(screen.getByLabelText('Kodi kwa mwezi')).toHaveDisplayValue('24,000');
});

it("translates a shown error when the phone's language changes", async () => {
  const app = await renderEmptyForm();
  await addPhotos(app, 1);
  await pressButton('Next');
  await pressButton('Next');

  await switchDeviceToKiswahili(app.device);

  expect(screen.getByText('Kichwa kiwe na angalau herufi 5')).toBeOnTheScreen();
});
