import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { init as checkLicences } from 'license-checker-rseidelsohn';
import { dependencies } from '../../package.json';

const repositoryRoot = path.resolve(__dirname, '../..');
const outputPath = path.join(repositoryRoot, 'assets/licences.json');

/** Joins hard-wrapped lines, so that the text reflows and equal paragraphs compare equal. */
function readParagraphs(filePath: string | undefined): string[] {
  // The library falls back to the README when a package ships no licence file.
  if (!filePath || /readme/i.test(path.basename(filePath))) {
    throw new Error(`Expected a licence file, found ${filePath}`);
  }
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

async function listPackages() {
  const modules = await promisify(checkLicences)({ start: repositoryRoot, production: true });
  const packages = Object.keys(dependencies).map((name) => {
    const installedPath = path.join(repositoryRoot, 'node_modules', name);
    const module = Object.values(modules).find((candidate) => candidate.path === installedPath);
    if (!module) {
      throw new Error(`Dependency ${name} is not installed at ${installedPath}`);
    }
    return { name, licence: String(module.licenses), text: readParagraphs(module.licenseFile) };
  });
  const fontText = readParagraphs(path.join(repositoryRoot, 'assets/fonts/OFL.txt'));
  return [...packages, { name: 'Plus Jakarta Sans', licence: 'OFL-1.1', text: fontText }];
}

void listPackages().then((packages) => {
  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const paragraphs = [...new Set(packages.flatMap(({ text }) => text))];
  const entries = packages.map(({ text, ...entry }) => ({
    ...entry,
    paragraphIndexes: text.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  writeFileSync(outputPath, `${JSON.stringify({ packages: entries, paragraphs }, null, 1)}\n`);
});
