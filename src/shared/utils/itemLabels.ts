import type {
  Category,
  Condition,
  DisplayStatus,
  Item,
} from '../api/generatedApi';
import { joinDetails } from './text';

export const CATEGORY_LABELS: Record<Category, string> = {
  clothing: 'Clothing',
  shoes: 'Shoes',
  bags: 'Bags',
  accessories: 'Accessories',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  new_with_tags: 'New with tags',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
};

export const ITEM_STATUS_LABELS: Record<DisplayStatus, string> = {
  active: 'Active',
  paused: 'Paused',
  reserved: 'Reserved',
  sold: 'Sold',
  removed: 'Removed',
};

export function toOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}

/** A bare number is a UK size. Anything else stays as the seller typed it. */
export function formatSize(size: string | null): string | null {
  return size && /^[12]?\d(\.5)?$/.test(size) ? `UK ${size}` : size;
}

/** "Monsoon · UK 12 · Like new", or the category when the seller gave no details. */
export function formatItemDetails(
  item: Pick<Item, 'brand' | 'size' | 'condition' | 'category'>,
): string {
  const condition = item.condition && CONDITION_LABELS[item.condition];
  return (
    joinDetails([item.brand, formatSize(item.size), condition]) ||
    CATEGORY_LABELS[item.category]
  );
}
