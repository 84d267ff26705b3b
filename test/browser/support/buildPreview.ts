import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const NESTED_SOURCE_DIRECTORIES = ['src', 'assets', 'dev/fakes'];
const FLAT_SOURCE_DIRECTORIES = ['.', 'dev'];

function listFiles(directory: string, recursive: boolean): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/\.(test\.tsx?|tsbuildinfo|md)$/.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function isPreviewCurrent(): boolean {
  const index = statSync(path.join(PREVIEW_DIRECTORY, 'index.html'), { throwIfNoEntry: false });
  const sourceFiles = [
    ...NESTED_SOURCE_DIRECTORIES.flatMap((directory) => listFiles(directory, true)),
    ...FLAT_SOURCE_DIRECTORIES.flatMap((directory) => listFiles(directory, false)),
  ];
  return index !== undefined && sourceFiles.every((file) => statSync(file).mtimeMs < index.mtimeMs);
}

/** Exports the dev entry for the web unless the last export is current. Returns its directory. */
export function buildPreview(): string {
  if (!isPreviewCurrent()) {
    console.log('Building the browser preview. The first build takes a few minutes.');
    const expoArguments = ['export', '--platform', 'web', '--no-minify'];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  return PREVIEW_DIRECTORY;
}
