import { type Static, Type } from 'typebox';
import { PageQuerySchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  IdSchema,
  TimestampSchema,
} from '../../http/schemas.ts';
import { PhotoSchema } from '../media/schemas.ts';
import { UserSchema } from '../users/schemas.ts';
import { ReportReasonSchema, TargetTypeSchema } from './reportSchemas.ts';

export const CaseQuerySchema = Type.Object({
  ...PageQuerySchema.properties,
  queue: createEnumSchema(['shows', 'listings', 'other'], {
    title: 'CaseQueue',
  }),
});

export type CaseQuery = Static<typeof CaseQuerySchema>;

const EvidenceSchema = Type.Object(
  {
    title: Type.Optional(Type.String()),
    brand: Type.Optional(Type.String()),
    text: Type.Optional(Type.String()),
    priceMinor: Type.Optional(Type.Integer()),
    stars: Type.Optional(Type.Integer()),
    photos: Type.Array(PhotoSchema),
    precedingMessages: Type.Optional(
      Type.Array(
        Type.Object({ isByAuthor: Type.Boolean(), text: Type.String() }),
      ),
    ),
  },
  { title: 'Evidence', description: 'The target as it was when reported.' },
);

export type Evidence = Static<typeof EvidenceSchema>;

export const CaseSummarySchema = Type.Object(
  {
    id: IdSchema,
    targetType: TargetTypeSchema,
    targetId: IdSchema,
    author: UserSchema,
    reason: ReportReasonSchema,
    evidence: EvidenceSchema,
    reportCount: Type.Integer(),
    isShowLive: Type.Boolean(),
    createdAt: TimestampSchema,
  },
  {
    title: 'CaseSummary',
    description: "`reason` and `evidence` are the first report's.",
  },
);

export type CaseSummary = Static<typeof CaseSummarySchema>;

const CaseActionSchema = createEnumSchema(['dismiss', 'remove', 'suspend'], {
  title: 'CaseAction',
});

export type CaseAction = Static<typeof CaseActionSchema>;

const ReportSchema = Type.Object(
  {
    id: IdSchema,
    reporter: UserSchema,
    reason: ReportReasonSchema,
    details: Type.String(),
    changedEvidence: createNullableSchema(EvidenceSchema),
    createdAt: TimestampSchema,
  },
  {
    title: 'Report',
    description:
      '`changedEvidence` is set when the target changed after the previous report.',
  },
);

export const ReportCaseSchema = Type.Object(
  {
    ...CaseSummarySchema.properties,
    reports: Type.Array(ReportSchema),
    isTargetVisible: Type.Boolean(),
    isAuthorSuspended: Type.Boolean(),
    upheldCaseCount: Type.Integer({
      description: 'Other cases that were decided against the author.',
    }),
    decision: createNullableSchema(
      Type.Object({
        action: CaseActionSchema,
        reason: Type.String(),
        createdAt: TimestampSchema,
      }),
    ),
    availableActions: Type.Array(CaseActionSchema),
  },
  { title: 'ReportCase' },
);

export type ReportCase = Static<typeof ReportCaseSchema>;

export const ReasonBodySchema = Type.Object(
  { reason: createTextSchema({ minLength: 1, maxLength: 1000 }) },
  { title: 'ReasonBody' },
);

export const CaseDecisionBodySchema = Type.Object(
  { action: CaseActionSchema, ...ReasonBodySchema.properties },
  { title: 'CaseDecisionBody' },
);

export type CaseDecisionBody = Static<typeof CaseDecisionBodySchema>;
