import { getSizeKey, getSizeLabel } from './keys.ts';
import { findMentions } from './mentions.ts';
import type { PhraseKind } from './phrases.ts';
import { tokenizeText } from './tokens.ts';
import {
  CATEGORIES,
  findItemType,
  type Category,
  type ParcelSize,
} from './vocabulary.ts';

export interface DerivedAttributes {
  category?: Category;
  itemType?: string;
  /** Display label. */
  brand?: string;
  /** Display label. */
  size?: string;
  colour?: string;
  material?: string;
  styles: string[];
  department?: string;
  parcelSize?: ParcelSize;
}

const SIZE_PATTERN =
  /\b(?:(?:size|uk) ?(?:\d+(?:\.5)?|x*[sml])|w\d\d|x+[sl])\b/i;

export function deriveAttributes(title: string): DerivedAttributes {
  const mentions = findMentions(tokenizeText(title));
  const getValues = (kind: PhraseKind): string[] =>
    mentions
      .filter(mention => mention.kind === kind)
      .map(mention => mention.value);

  const itemTypes = mentions.filter(mention => mention.kind === 'itemType');
  const itemType = findItemType(
    (itemTypes.findLast(mention => mention.relation !== 'hint') ?? itemTypes[0])
      ?.value,
  );
  const size = SIZE_PATTERN.exec(title)?.[0];

  return {
    category:
      itemType?.category ??
      CATEGORIES.find(category => getValues('category').includes(category)),
    itemType: itemType?.value,
    brand: mentions.find(mention => mention.kind === 'brand')?.label,
    size: size && getSizeLabel(getSizeKey(size)),
    colour: getValues('colour')[0],
    material: getValues('material')[0],
    styles: [...new Set(getValues('style'))],
    department: getValues('department')[0],
    parcelSize: itemType?.parcelSize,
  };
}
