import {
  api,
  type AuditEntry,
  type CaseQueue,
  type CaseSummary,
  type Claim,
  type ModeratorFlag,
  type Suspension,
  type VerificationCase,
} from './generatedApi';
import { type Cursor, definePagedQuery, type Page } from './pagedQuery';

const providesTags = ['Moderation'] as const;

export const {
  useOpenClaimsInfiniteQuery,
  useVerificationCasesInfiniteQuery,
  useOpenCasesInfiniteQuery,
  useOpenFlagsInfiniteQuery,
  useSuspensionsInfiniteQuery,
  useAuditEntriesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    openClaims: build.infiniteQuery<Page<Claim>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/moderation/claims' })),
      providesTags,
    }),
    verificationCases: build.infiniteQuery<
      Page<VerificationCase>,
      undefined,
      Cursor
    >({
      ...definePagedQuery(() => ({ url: '/moderation/verifications' })),
      providesTags,
    }),
    openCases: build.infiniteQuery<Page<CaseSummary>, CaseQueue, Cursor>({
      ...definePagedQuery((queue: CaseQueue) => ({
        url: '/moderation/cases',
        params: { queue },
      })),
      providesTags,
    }),
    openFlags: build.infiniteQuery<Page<ModeratorFlag>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/moderation/flags' })),
      providesTags,
    }),
    suspensions: build.infiniteQuery<Page<Suspension>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/moderation/suspensions' })),
      providesTags,
    }),
    auditEntries: build.infiniteQuery<Page<AuditEntry>, undefined, Cursor>({
      ...definePagedQuery(() => ({ url: '/moderation/audit-log' })),
      providesTags,
    }),
  }),
});
