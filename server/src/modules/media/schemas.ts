import { type Static, Type } from 'typebox';
import { createEnumSchema } from '../../http/schemas.ts';

export const PHOTO_PURPOSES = [
  'listing',
  'avatar',
  'message',
  'claim',
] as const;

export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** How other tables refer to an uploaded photo. */
export interface StoredPhoto {
  id: string;
  blurhash: string;
}

export const PhotoSchema = Type.Object(
  {
    id: Type.String({ description: 'Stays the same when signed URLs change.' }),
    blurhash: Type.String(),
    cardUrl: Type.String(),
    detailUrl: Type.String(),
    zoomUrl: Type.String(),
  },
  { title: 'Photo' },
);

export type Photo = Static<typeof PhotoSchema>;

/** A URL that `POST /media` returned. */
export const PhotoUrlSchema = Type.String({ maxLength: 500 });

export const UploadQuerySchema = Type.Object({
  purpose: Type.Optional(
    createEnumSchema(PHOTO_PURPOSES, { title: 'PhotoPurpose' }),
  ),
});

export const MediaParamsSchema = Type.Object({
  directory: Type.String({ pattern: '^[a-z]{1,20}$' }),
  id: Type.String({ pattern: '^[a-z0-9]{1,64}$' }),
  fileName: Type.String({ pattern: '^[a-z-]{1,40}\\.[a-z]{3,4}$' }),
});

export const SignatureQuerySchema = Type.Object({
  expires: Type.Optional(Type.Integer()),
  signature: Type.Optional(Type.String()),
});

export type SignatureQuery = Static<typeof SignatureQuerySchema>;
