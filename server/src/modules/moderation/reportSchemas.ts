import { type Static, Type } from 'typebox';
import {
  createEnumSchema,
  createTextSchema,
  IdSchema,
} from '../../http/schemas.ts';

export const TargetTypeSchema = createEnumSchema(
  ['item', 'user', 'review', 'message', 'show', 'show_message'],
  { title: 'ReportTargetType' },
);

export type TargetType = Static<typeof TargetTypeSchema>;

export const ReportReasonSchema = createEnumSchema(
  [
    'scam',
    'counterfeit',
    'prohibited_item',
    'misleading',
    'harassment',
    'inappropriate',
    'spam',
    'underage',
    'other',
  ],
  { title: 'ReportReason' },
);

export type ReportReason = Static<typeof ReportReasonSchema>;

export const ReportBodySchema = Type.Object(
  {
    targetType: TargetTypeSchema,
    targetId: IdSchema,
    reason: ReportReasonSchema,
    details: Type.Optional(createTextSchema({ maxLength: 1000 })),
  },
  { title: 'ReportBody' },
);

export type ReportBody = Static<typeof ReportBodySchema>;
