import { Linking } from 'react-native';
import { createLinks } from '../../src/device/native/links';

const linking = jest.mocked(Linking);

it.each(['tel:+254712345678', 'google.navigation:q=-1.2,36.8'])('opens %s when canOpenURL is false', async (url) => {
  linking.canOpenURL.mockResolvedValue(false);

  await createLinks().openUrl(url);

  expect(linking.openURL).toHaveBeenCalledWith(url);
});

it('rejects when no app handles the URL', async () => {
  linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(createLinks().openUrl('google.navigation:q=-1.2,36.8')).rejects.toThrow('No Activity found');
});

it('passes an incoming URL to the listener', () => {
  const listener = jest.fn();
  createLinks().subscribeToUrls(listener);
  const emitUrlEvent = linking.addEventListener.mock.lastCall?.[1];

  emitUrlEvent?.({ url: 'househunting://listings/1' });

  expect(listener).toHaveBeenCalledWith('househunting://listings/1');
});
