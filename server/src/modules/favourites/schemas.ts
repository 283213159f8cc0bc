import { type Static, Type } from 'typebox';

export const FavouriteCountSchema = Type.Object({
  favouriteCount: Type.Integer(),
});

export type FavouriteCount = Static<typeof FavouriteCountSchema>;
