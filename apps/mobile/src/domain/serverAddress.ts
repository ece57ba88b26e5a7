const ADDRESS =
  /^(?:(https?):\/\/)?(\[[0-9a-f:]+\]|[a-z0-9](?:[a-z0-9.-]*[a-z0-9])?)(:\d{1,5})?(\/[\w./~-]*)?$/i;
const HOME_NETWORK =
  /^(localhost|\[::1\]|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

export type ParsedAddress = { address: string } | { problem: 'malformed' | 'insecure' };

/** Reads an address as people type or paste it. Speech may travel unencrypted only at home. */
export function parseServerAddress(typed: string): ParsedAddress {
  const match = ADDRESS.exec(typed.normalize('NFKC').replace(/。/g, '.').trim());
  if (!match) return { problem: 'malformed' };
  const [, typedScheme, typedHost = '', port = '', path = ''] = match;
  const host = typedHost.toLowerCase();
  const isAtHome = HOME_NETWORK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isAtHome ? 'http' : 'https');
  if (scheme === 'http' && !isAtHome) return { problem: 'insecure' };
  return { address: `${scheme}://${host}${port}${path.replace(/\/+$/, '')}` };
}
