import { Directory, File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo provides for expo-file-system. */
export function clearFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((item) => item.delete());
}

export function createFile(directory: Directory, relativePath: string, text: string): File {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

/** Returns the text of each file in a subdirectory of `parent`, by file name. */
export function readDirectory(parent: Directory, name: string): Record<string, string> {
  const files = new Directory(parent, name).list().filter((item) => item instanceof File);
  return Object.fromEntries(files.map((file) => [file.name, file.textSync()]));
}
