import { Share } from 'react-native';
import { linkSharer } from '../../adapters/linkSharer';

test('the link is part of the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await linkSharer.shareLink({ title: 'Chinor', url: 'https://piyola.test/r/1' });

  expect(share.mock.calls[0][0].message).toBe('Chinor\nhttps://piyola.test/r/1');
});
