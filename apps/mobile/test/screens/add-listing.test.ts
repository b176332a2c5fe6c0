import { screen } from '@testing-library/react-native';
import { renderSignedInApp, restartApp, type TestApp } from '../render-app';
import { enterText, openTab, pressButton, pressElement } from '../user-actions';

const ADVERT = '2br apartment Ruaka. Rent 28k, deposit 1 month. Call caretaker Mary 0700 000 101';
const SEVERAL_UNITS_ADVERT = 'Utawala\nBedsitter 7k\n1 bedroom 12k';

async function openAddListing() {
  await openTab('My Listings');
  await pressButton('Add listing');
}

async function renderAdvert(text: string) {
  const app = await renderSignedInApp();
  await openAddListing();
  await enterText('Your advert', text);
  return app;
}

function listStoredValues({ device }: TestApp) {
  return JSON.parse(device.storage.valuesByKey.get('drafts.v1.user-1')).drafts.map(({ values }) => values);
}

describe('Paste', () => {
  it('shows what it read from the clipboard', async () => {
    const { device } = await renderAdvert('');
    device.readClipboard.mockResolvedValue(ADVERT);

    await pressButton('Paste');

    expect(screen.getByText('Deposit 28,000')).toBeOnTheScreen();
  });

  it('says what to do when the clipboard is empty', async () => {
    await renderAdvert('');

    await pressButton('Paste');

    expect(screen.getByText('Copy your advert first, then tap Paste.')).toBeOnTheScreen();
  });
});

it.each([
  ['2br Ruaka 28k', 'Type of home'],
  ['Good morning', 'We found no details in this text'],
  ['Bedsitter 7k. Viewing fee 500', 'The advert mentions a viewing fee'],
])('shows for "%s" the note "%s"', async (text, expectedText) => {
  await renderAdvert(text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('Continue', () => {
  it('stores a draft with the values of the advert', async () => {
    const app = await renderAdvert(ADVERT);

    await pressButton('Continue');

    expect(listStoredValues(app)).toMatchObject([
      {
        type: 'apartment',
        bedrooms: 2,
        rentKes: '28,000',
        depositKes: '28,000',
        areaName: 'Ruaka',
        description: '2br apartment Ruaka. Rent 28k, deposit 1 month.',
        contacts: [{ name: 'Mary', role: 'caretaker', phone: '700 000 101' }],
      },
    ]);
  });

  it('leaves an unread type and bedroom count for the form to ask', async () => {
    const app = await renderAdvert('To let in Ruaka, 28k');

    await pressButton('Continue');

    expect(listStoredValues(app)).toMatchObject([{ type: null, bedrooms: null }]);
  });

  it('leaves an unstated role for the form to ask', async () => {
    const app = await renderAdvert('Bedsitter 8k. Call 0712 345 678 or 0700 000 101');

    await pressButton('Continue');

    expect(listStoredValues(app)).toMatchObject([{ contacts: [{ role: null }, { role: null }] }]);
  });

  it("names the lister's own number", async () => {
    const app = await renderAdvert('');
    const { displayName, phone } = app.apiClient.state.user;
    await enterText('Your advert', `Bedsitter 7k ${phone}`);

    await pressButton('Continue');

    expect(listStoredValues(app)[0].contacts).toMatchObject([{ name: displayName }]);
  });

  it('asks which of several homes to list', async () => {
    await renderAdvert(SEVERAL_UNITS_ADVERT);

    await pressButton('Continue');

    expect(screen.getByText('Choose which home to list first.')).toBeOnTheScreen();
  });

  it('fills the draft with the chosen home', async () => {
    const app = await renderAdvert(SEVERAL_UNITS_ADVERT);
    await pressElement('checkbox', /^1 bedroom/);

    await pressButton('Continue');

    expect(listStoredValues(app)).toMatchObject([{ bedrooms: 1, rentKes: '12,000', areaName: 'Utawala' }]);
  });
});

describe('the pasted text', () => {
  it('remains after the screen is closed', async () => {
    await renderAdvert(ADVERT);

    await pressButton('Close');
    await openAddListing();

    expect(screen.getByLabelText('Your advert')).toHaveDisplayValue(ADVERT);
  });

  it('remains after a restart', async () => {
    await restartApp(await renderAdvert(ADVERT));
    await openAddListing();

    expect(screen.getByLabelText('Your advert')).toHaveDisplayValue(ADVERT);
  });

  it('returns when clearing it is undone', async () => {
    await renderAdvert(ADVERT);
    await pressButton('Clear the advert');

    await pressButton('Undo');

    expect(screen.getByLabelText('Your advert')).toHaveDisplayValue(ADVERT);
  });

  it('is cleared once it is a draft', async () => {
    await renderAdvert(ADVERT);

    await pressButton('Continue');
    await pressButton('Close');
    await openAddListing();

    expect(screen.getByLabelText('Your advert')).toHaveDisplayValue('');
  });

  it('remains for the other homes of an advert', async () => {
    await renderAdvert(SEVERAL_UNITS_ADVERT);
    await pressElement('checkbox', /^Bedsitter/);

    await pressButton('Continue');
    await pressButton('Close');
    await openAddListing();

    expect(screen.getByLabelText('Your advert')).toHaveDisplayValue(SEVERAL_UNITS_ADVERT);
  });
});
