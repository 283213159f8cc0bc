import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ListingBody } from '../../src/modules/items/schemas.ts';
import { deriveAttributes } from '../../src/modules/taxonomy/attributes.ts';
import { CONDITIONS } from '../../src/modules/taxonomy/vocabulary.ts';
import { renderIllustration } from '../illustrations/renderIllustration.ts';
import { DEMO_LISTINGS } from './catalogue/index.ts';

export interface ListingSource {
  listing: Omit<ListingBody, 'photoUrls'>;
  loadPhotos(): Promise<Buffer[]>;
}

interface PhotoIndexEntry extends Pick<ListingBody, 'title' | 'category'> {
  file: string;
}

const SIZES_BY_CATEGORY = {
  clothing: ['UK 10', 'M', 'UK 12', 'S', 'UK 14'],
  shoes: ['UK 6', 'UK 5', 'UK 6', 'UK 8'],
  bags: [],
  accessories: [],
};

/** The attributes that a seller would add. The title takes precedence over the description. */
function deriveDetails({
  title,
  description = '',
  category,
}: Pick<
  ListingBody,
  'title' | 'description' | 'category'
>): Partial<ListingBody> {
  const fromTitle = deriveAttributes(title);
  const fromDescription = deriveAttributes(description);

  return {
    itemType: fromTitle.category === category ? fromTitle.itemType : undefined,
    colour: fromTitle.colour ?? fromDescription.colour,
    material: fromTitle.material ?? fromDescription.material,
    department: fromTitle.department,
  };
}

export function getIllustratedSources(): ListingSource[] {
  return DEMO_LISTINGS.map(({ illustration, ...listing }) => ({
    listing: { ...deriveDetails(listing), ...listing },
    loadPhotos: () =>
      Promise.all([
        renderIllustration(illustration, 'front'),
        renderIllustration(illustration, 'detail'),
      ]),
  }));
}

/** `index.json` in `photoDirectory` lists `{ file, title, category }` for each photo. */
export async function readPhotoSources(
  photoDirectory: string,
): Promise<ListingSource[]> {
  const indexText = await readFile(join(photoDirectory, 'index.json'), 'utf8');
  const entries = JSON.parse(indexText) as PhotoIndexEntry[];

  return entries.map(({ file, title, category }, index) => ({
    listing: {
      ...deriveDetails({ title, category }),
      title,
      category,
      description: 'Worn a handful of times and well looked after.',
      size: SIZES_BY_CATEGORY[category][
        index % SIZES_BY_CATEGORY[category].length
      ],
      condition: CONDITIONS[index % CONDITIONS.length],
      priceMinor: (6 + ((index * 7) % 32)) * 100,
      parcelSize: deriveAttributes(title).parcelSize ?? 'small',
    },
    loadPhotos: async () => [await readFile(join(photoDirectory, file))],
  }));
}
