import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins.js';

const LAUNCH_RETURN = 'return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE_DOCUMENTS = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

    `;

export function excludeDocumentsFromBackup(appDelegate: string): string {
  if (appDelegate.includes(EXCLUDE_DOCUMENTS)) return appDelegate;
  if (!appDelegate.includes(LAUNCH_RETURN)) {
    throw new Error(
      'The AppDelegate has changed, so the deck cannot be kept out of iCloud backups.',
    );
  }
  return appDelegate.replace(LAUNCH_RETURN, EXCLUDE_DOCUMENTS + LAUNCH_RETURN);
}

/** The database and the images live in Documents, which iOS backs up unless told not to. */
const withoutCloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDocumentsFromBackup(mod.modResults.contents);
    return mod;
  });

export default withoutCloudBackup;
