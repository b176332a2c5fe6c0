import { createUser } from '../../apps/server/test/support/factories.ts';
import { test } from './support/screenshot-test.ts';

test('add listing', async ({ app, server, captureScreen }) => {
  await app.launchApp(await createUser(server, { displayName: 'Grace Wanjiru' }));
  await app.openTab('My Listings');
  await app.tapButton('Add listing');
  await captureScreen('add-listing', 'Paste your advert');
  const scrollTarget = app.getText('Paste your advert');

  await app.fillField('Your advert', 'Habari ya asubuhi');
  await captureScreen('advert-unread', 'We found no details in this text', { scrollTarget });

  await app.fillField('Your advert', 'Vyumba viwili Kinoo, maji kila siku. Ada ya kuona 300. Piga 0700 000 101');
  await captureScreen('advert-partly-read', 'Not found. The form will ask for:', { scrollTarget });

  await app.fillField('Your advert', '*UTAWALA*\nBedsitter 7k\n1br 12k\n2br 18,500/=\nDeposit mwezi mmoja');
  await app.tapButton('Continue');
  await captureScreen('advert-several-homes', 'Choose which home to list first.', { scrollTarget });

  await app.fillField(
    'Your advert',
    'TO LET 2br apartment Ruaka. Rent 28k, deposit 1 month. Borehole, tokens, 3rd floor. 2 units. Call caretaker 0700 000 101',
  );
  await captureScreen('advert-read', 'Deposit 28,000', { scrollTarget });

  await app.tapButton('Clear the advert');
  await captureScreen('advert-cleared', 'Undo', { scrollTarget });
  await app.tapButton('Step by step');
  await app.getText('Show the home').waitFor();
});
