import { setStringAsync } from 'expo-clipboard';

export const WAY_TO_SEND: 'send' | 'copy' = 'copy';

export async function sendLink(url: string): Promise<void> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused to copy.');
}
