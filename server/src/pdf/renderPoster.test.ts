import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { riverside } from '../../dev/seed/centres.js';
import { renderPoster } from './renderPoster.js';

it.each(['Centre Sportif Saint-Rémi', 'Κολυμβητήριο Αθηνών', 'Басейн Дніпро'])(
  'prints the centre name %s',
  async (name) => {
    const poster = await renderPoster(
      { ...riverside, id: randomUUID(), name },
      'https://lapwing.test',
    );

    const { text } = await extractText(new Uint8Array(poster), { mergePages: true });

    expect(text).toContain(name);
  },
);
