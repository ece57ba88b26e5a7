import { Directory, File, Paths } from 'expo-file-system';

/** Copies of the user's words that the system needs as files. It is emptied at each launch. */
const folder = new Directory(Paths.cache, 'scratch');

export function scratchFile(name: string): File {
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export function emptyScratch(): void {
  if (folder.exists) folder.delete();
}
