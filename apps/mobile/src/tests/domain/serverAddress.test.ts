import fc from 'fast-check';

import { parseServerAddress } from '@/domain/serverAddress';

test.each([
  ['https://talk.example.org/', 'https://talk.example.org'],
  [' Talk.Example.org\n', 'https://talk.example.org'],
  ['HTTPS://example.org/study//', 'https://example.org/study'],
  ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['１９２。１６８。１。２０：８７８７', 'http://192.168.1.20:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['desk.local:8787', 'http://desk.local:8787'],
  ['10.example.org', 'https://10.example.org'],
])('%j is %s', (typed, address) => {
  expect(parseServerAddress(typed)).toEqual({ address });
});

test.each([
  ['', 'malformed'],
  ['ftp://example.org', 'malformed'],
  ['https://user:word@example.org', 'malformed'],
  ['example.org?next=1', 'malformed'],
  ['two words', 'malformed'],
  ['http://example.org', 'insecure'],
  ['http://172.32.0.1', 'insecure'],
  ['http://192.168.1.1.example.org', 'insecure'],
])('%j is %s', (typed, problem) => {
  expect(parseServerAddress(typed)).toEqual({ problem });
});

test('an accepted address reads back as itself', () => {
  fc.assert(
    fc.property(fc.domain(), fc.constantFrom('', '/', ':8787', '/a/b/'), (host, rest) => {
      const parsed = parseServerAddress(host + rest) as { address: string };
      expect(parsed.address).toContain(host);
      expect(parseServerAddress(parsed.address)).toEqual(parsed);
    }),
    { seed: 1 },
  );
});
