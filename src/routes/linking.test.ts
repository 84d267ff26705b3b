import { parseLink } from './linking';

it.each([
  ['lapwing://reset-password?token=a-B_1', 'ResetPassword'],
  ['lapwing:///invitation?token=a-B_1', 'Invitation'],
  ['https://lapwing.test/invitation?source=email&token=a-B_1#top', 'Invitation'],
])('reads the screen and token of %s', (url, screenName) => {
  expect(parseLink(url)).toEqual({ screenName, token: 'a-B_1' });
});

it.each(['lapwing://invitation', 'lapwing://invitation?token=', 'lapwing://other?token=a', ''])(
  'ignores "%s"',
  (url) => {
    expect(parseLink(url)).toBeNull();
  },
);
