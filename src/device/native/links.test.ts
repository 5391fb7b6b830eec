import { Platform, Share } from 'react-native';

import { links } from './links';

test('a shared link carries its URL in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await links.shareLink({ title: 'Новость', url: 'https://example.com/1' });

  const field = Platform.OS === 'ios' ? 'url' : 'message';
  expect(share.mock.calls[0][0][field]).toContain('https://example.com/1');
});
