import type { Illustration } from '../../illustrations/illustration.ts';

export interface DemoListing {
  title: string;
  description: string;
  category: 'clothing' | 'shoes' | 'bags' | 'accessories';
  brand?: string;
  size?: string;
  condition: 'new_with_tags' | 'like_new' | 'good' | 'fair';
  /** Price in pence. */
  priceMinor: number;
  parcelSize: 'small' | 'medium' | 'large';
  illustration: Illustration;
}
