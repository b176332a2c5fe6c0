import { fireEvent, screen } from '@testing-library/react-native';
import { getMapState } from '../device-actions';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { renderCompletedForm } from '../render-listing-form';
import { advanceFrame, pressButton } from '../user-actions';

const GATE_COORDINATES = { lat: -1.2065, lng: 36.7845 };

/** The fixture's draft is at the step after the location. */
async function renderLocationStep(device = createDeviceWithStorageV1()) {
  const app = await renderCompletedForm(device);
  await pressButton('Back');
  return app;
}

function getLocationButton() {
  return screen.getByRole('button', { name: 'Use my location' });
}

function listScrolledElements() {
  return screen.container
    .queryAll(({ type }) => type === 'RCTScrollView')
    .flatMap((scrollView) => scrollView.queryAll(() => true));
}

describe('the location button', () => {
  it('scrolls with the map', async () => {
    await renderLocationStep();

    expect(listScrolledElements()).toContain(getLocationButton());
  });

  it("is outside every scroll view when the system's button cannot scroll", async () => {
    const device = createDeviceWithStorageV1();
    device.location.canButtonScroll = false;

    await renderLocationStep(device);

    expect(listScrolledElements()).not.toContain(getLocationButton());
  });

  it("moves the pin and the map to the phone's position", async () => {
    const { device } = await renderLocationStep();
    device.location.getCoordinates.mockResolvedValue(GATE_COORDINATES);

    await pressButton('Use my location');

    expect(getMapState(device)).toMatchObject({
      pin: GATE_COORDINATES,
      viewport: { center: GATE_COORDINATES },
    });
  });

  it('says when the phone has no position', async () => {
    const { device } = await renderLocationStep();
    device.location.getCoordinates.mockResolvedValue(null);

    await pressButton('Use my location');

    expect(screen.getByText(/couldn't find your location/)).toBeOnTheScreen();
  });

  it.each([
    { event: ['result', 'approximate'], expectedText: /needs your precise location/ },
    { event: ['result', 'denied'], expectedText: 'Open Settings' },
    { event: ['error'], expectedText: /or tap the map/ },
  ])('shows $expectedText after $event', async ({ event, expectedText }) => {
    await renderLocationStep();

    await fireEvent(getLocationButton(), ...event);
    await advanceFrame();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('asks for an update when the WebView is too old', async () => {
    await renderLocationStep();

    const message = JSON.stringify({ type: 'failed', cause: 'outdatedWebView' });
    await fireEvent(screen.getByLabelText(/^Map\./), 'message', message);

    expect(screen.getByText(/update Android System WebView/)).toBeOnTheScreen();
  });

  it('says when its page cannot be read', async () => {
    const device = createDeviceWithStorageV1();
    device.readMapPage.mockRejectedValue(new Error('No space left on device'));

    await renderLocationStep(device);

    expect(screen.getByText(/The map couldn't open/)).toBeOnTheScreen();
  });
});
