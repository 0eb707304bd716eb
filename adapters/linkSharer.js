import { Share } from 'react-native';

export const linkSharer = {
  /** Opens the system's share sheet. Android ignores a `url` field, so the link is in the text. */
  shareLink: ({ title, url }) => Share.share({ title, message: `${title}\n${url}` }),
};
