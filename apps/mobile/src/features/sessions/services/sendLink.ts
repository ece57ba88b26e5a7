import { Share } from 'react-native';

export const WAY_TO_SEND: 'send' | 'copy' = 'send';

export async function sendLink(url: string): Promise<void> {
  // Android ignores `url`, and iOS would send both.
  await Share.share({ message: url });
}
