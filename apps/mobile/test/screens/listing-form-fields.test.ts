import { fireEvent, screen } from '@testing-library/react-native';
import { createUnlockedListing } from '../factories';
import { renderSignedInApp } from '../render-app';
import { openEmptyForm } from '../render-listing-form';
import { renderOwnListing, selectListingAction } from '../render-own-listing';
import { enterText, openTab, pressButton, pressElement } from '../user-actions';

const GATE_COORDINATES = { lat: -1.2057, lng: 36.7812 };
const LISTER_CONTACT = { name: 'Amina Otieno', role: 'landlord', phone: '+254712345678' };
const CONSENT_LABEL = 'Each contact agreed to be listed';

async function renderMyListingsWithLocation() {
  const app = await renderSignedInApp();
  app.device.location.requestPermission.mockResolvedValue('granted');
  app.device.location.getCoordinates.mockResolvedValue(GATE_COORDINATES);
  await openTab('My Listings');
  return app;
}

async function completePhotosStep() {
  await pressButton('Add photo');
  await pressButton('Next');
}

async function completeDetailsStep() {
  await pressElement('checkbox', 'Bedsitter');
  await enterText('Rent per month', '8,000');
  await pressButton('Next');
}

async function renderDetailsStep() {
  const app = await renderMyListingsWithLocation();
  await openEmptyForm();
  await completePhotosStep();
  return app;
}

async function renderContactsStep({ role = 'Landlord' } = {}) {
  const app = await renderDetailsStep();
  await completeDetailsStep();
  await pressButton('Use my location');
  await enterText('How to find it', 'Acacia Court');
  await pressButton('Next');
  if (role) await pressElement('checkbox', role);
  return app;
}

function getSubmittedInput({ apiClient }) {
  return apiClient.saveListing.mock.lastCall?.[1];
}

it('lists three bedsitters with a deposit and water days in 12 taps, once the lister has stated a role', async () => {
  const app = await renderContactsStep();
  await pressButton('Submit');
  app.device.photos.pickPhotos.mockClear();
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await openEmptyForm();
  await pressButton('Add photo');
  await pressButton('Next');
  await pressElement('checkbox', 'Bedsitter');
  await pressButton('Increase how many are vacant?');
  await pressButton('Increase how many are vacant?');
  await enterText('Rent per month', '8,000');
  await pressElement('checkbox', '1 month');
  await pressElement('checkbox', '7');
  await pressButton('Next');
  await pressButton('Use my location');
  await pressButton('Next');
  await pressButton('Submit');

  const photoPickerTapCount = app.device.photos.pickPhotos.mock.calls.length;
  expect(pressSpy.mock.calls.length - photoPickerTapCount).toBeLessThanOrEqual(12);
  expect(getSubmittedInput(app)).toMatchObject({
    title: 'Bedsitter in Ruaka',
    type: 'bedsitter',
    vacantUnitCount: 3,
    depositKes: 8000,
    waterDaysPerWeek: 7,
    contacts: [LISTER_CONTACT],
  });
});

describe('the details step', () => {
  it('asks for the type', async () => {
    await renderDetailsStep();

    await pressButton('Next');

    expect(screen.getByText('Choose the type of home')).toBeOnTheScreen();
  });

  it("asks for an apartment's bedrooms", async () => {
    await renderDetailsStep();
    await pressElement('checkbox', 'Apartment');

    await pressButton('Next');

    expect(screen.getByText('Say how many bedrooms it has')).toBeOnTheScreen();
  });

  it('keeps a deposit in months equal to a retyped rent', async () => {
    await renderDetailsStep();
    await enterText('Rent per month', '8,000');
    await pressElement('checkbox', '2 months');

    await enterText('Rent per month', '');
    await enterText('Rent per month', '9,000');

    expect(screen.getByText('KES 18,000')).toBeOnTheScreen();
  });
});

describe('the usual rent', () => {
  const USUAL_RENT_TEXT = 'Similar homes nearby ask KES 7,000 to 10,000.';

  async function renderPinnedBedsitter() {
    const app = await renderDetailsStep();
    app.apiClient.getUsualRent.mockResolvedValue({ range: { minKes: 7000, maxKes: 10_000 } });
    await completeDetailsStep();
    await pressButton('Use my location');
  }

  it('shows once the pin is set', async () => {
    await renderPinnedBedsitter();

    expect(screen.getByText(USUAL_RENT_TEXT)).toBeOnTheScreen();
  });

  it('shows under the rent when the location is known', async () => {
    await renderPinnedBedsitter();

    await pressButton('Back');

    expect(screen.getByLabelText('Rent per month')).toHaveProp(
      'accessibilityHint',
      expect.stringContaining('7,000 to 10,000'),
    );
  });
});

describe("a contact's role", () => {
  it('is asked of a new lister', async () => {
    const { apiClient } = await renderContactsStep({ role: null });

    await pressButton('Submit');

    expect(screen.getByText('Choose landlord, caretaker or agent')).toBeOnTheScreen();
    expect(apiClient.saveListing).not.toHaveBeenCalled();
  });

  it('is asked for an added contact', async () => {
    await renderContactsStep();
    await pressButton('Add another contact');

    await pressButton('Submit');

    expect(screen.getByText('Choose landlord, caretaker or agent')).toBeOnTheScreen();
  });
});

describe('consent', () => {
  it('is not asked of a lister who is the only contact', async () => {
    await renderContactsStep();

    expect(screen.queryByText(CONSENT_LABEL)).toBeNull();
  });

  it("is required after the lister's number is replaced", async () => {
    const { apiClient } = await renderContactsStep();
    await enterText('Phone number', '0700 000 101');

    await pressButton('Submit');

    expect(screen.getByRole('checkbox', { name: CONSENT_LABEL })).not.toBeChecked();
    expect(apiClient.saveListing).not.toHaveBeenCalled();
  });
});

describe("the agent's fee", () => {
  it('is required when a contact is an agent', async () => {
    await renderContactsStep({ role: 'Agent' });

    await pressButton('Submit');

    expect(screen.getByText("Enter the agent's fee, or 0 if there is none")).toBeOnTheScreen();
  });

  it('can be zero', async () => {
    const app = await renderContactsStep({ role: 'Agent' });
    await enterText("Agent's fee", '0');

    await pressButton('Submit');

    expect(getSubmittedInput(app)).toMatchObject({ agentFeeKes: 0 });
  });
});

it('stores no draft of a form that holds only the prefilled contact', async () => {
  await renderMyListingsWithLocation();
  await openEmptyForm();

  await pressButton('Close');

  expect(screen.queryByText('Draft')).toBeNull();
});

describe('another unit', () => {
  async function submitAnotherUnit() {
    await completePhotosStep();
    await completeDetailsStep();
    await pressButton('Next');
    await pressButton('Submit');
  }

  it('keeps the pin, directions and contacts of the listing that was just submitted', async () => {
    const app = await renderContactsStep();
    await pressButton('Send, then add another unit here');

    await submitAnotherUnit();

    const [[firstId], [secondId, input]] = app.apiClient.saveListing.mock.calls;
    expect(secondId).not.toBe(firstId);
    expect(input).toMatchObject({ ...GATE_COORDINATES, arrivalNote: 'Acacia Court', contacts: [LISTER_CONTACT] });
  });

  it('keeps only those of a listing in My Listings', async () => {
    const app = await renderOwnListing();
    await selectListingAction('Add another unit here');

    await submitAnotherUnit();

    const { lat, lng, arrivalNote, contacts } = createUnlockedListing();
    expect(getSubmittedInput(app)).toMatchObject({ lat, lng, arrivalNote, contacts, description: '', amenities: [] });
  });
});
