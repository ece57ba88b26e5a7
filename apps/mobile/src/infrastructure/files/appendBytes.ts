import { type File, FileMode } from 'expo-file-system';

/**
 * Through a handle, which throws when the disk is full. `File.write` would stop short without a
 * word on Android, and raise an Objective-C exception when it appends on iOS.
 */
export function appendBytes(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
