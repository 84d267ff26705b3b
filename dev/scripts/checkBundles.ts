// Fails when an exported production bundle holds a module from dev/, test/ or server/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\/|^\/src\/.*\.test\.tsx?$/;

function listBundleSources(exportDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(exportDirectory, platform);
  // Also proves that the paths have the form that the pattern expects.
  if (!sources.includes('/index.tsx')) {
    throw new Error(`The ${platform} source map does not list the production entry, /index.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
