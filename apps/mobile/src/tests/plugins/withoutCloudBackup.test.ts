import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';

import { excludeDocumentsFromBackup } from '../../../plugins/withoutCloudBackup';

const template = join(dirname(require.resolve('expo/package.json')), 'template.tgz');
const appDelegate = execFileSync('tar', [
  'xzOf',
  template,
  'package/ios/HelloWorld/AppDelegate.swift',
]).toString();

test("Expo's own AppDelegate excludes Documents from backups at launch, once", () => {
  const changed = excludeDocumentsFromBackup(appDelegate);
  expect(changed).toMatch(
    /isExcludedFromBackup = true[^}]*return super.application\(application, did/,
  );
  expect(excludeDocumentsFromBackup(changed)).toBe(changed);
});

test('an AppDelegate of another shape stops the build', () => {
  expect(() => excludeDocumentsFromBackup('class AppDelegate {}')).toThrow('iCloud');
});
