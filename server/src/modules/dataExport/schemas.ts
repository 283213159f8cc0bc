import { type Static, Type } from 'typebox';

export const ExportLinkSchema = Type.Object({
  url: Type.String(),
  fileName: Type.String(),
});
export type ExportLink = Static<typeof ExportLinkSchema>;
