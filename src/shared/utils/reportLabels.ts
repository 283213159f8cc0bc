import type { ReportReason, ReportTargetType } from '../api/generatedApi';

export const REPORT_TARGET_NOUNS: Record<ReportTargetType, string> = {
  item: 'listing',
  user: 'member',
  review: 'review',
  message: 'message',
  show: 'show',
  show_message: 'message',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam or off-app payment',
  counterfeit: 'Fake or counterfeit',
  prohibited_item: 'Not allowed on Rehang',
  misleading: 'False or misleading',
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual or violent content',
  spam: 'Spam',
  underage: 'Too young to be here',
  other: 'Something else',
};
