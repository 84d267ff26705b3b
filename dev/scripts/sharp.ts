import { createRequire } from 'node:module';
import path from 'node:path';

// The server already depends on sharp, so the app does not install a second native binary.
export const sharp = createRequire(path.resolve(__dirname, '../../server/package.json'))('sharp');
