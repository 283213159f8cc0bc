import type {
  CaseAction,
  ReportCase,
  ReportReason,
} from '../../../../shared/api/generatedApi';
import {
  REPORT_REASON_LABELS,
  REPORT_TARGET_NOUNS,
} from '../../../../shared/utils/reportLabels';
import type { ReasonPrompt } from '../useReasonSheet';

/** The rule that each kind of report alleges to be broken. */
const RULES: Partial<Record<ReportReason, string>> = {
  scam: 'Payments must go through Rehang, where buyers are protected.',
  counterfeit: "Fakes and replicas can't be sold on Rehang.",
  prohibited_item: 'This is on our list of prohibited items.',
  misleading: 'What you post must be accurate, and photos must be your own.',
  harassment: "Harassment and hate aren't allowed on Rehang.",
  inappropriate: "Sexual or violent content isn't allowed on Rehang.",
  spam: "Spam and advertising aren't allowed on Rehang.",
  underage: 'You must be 13 to use Rehang, and 18 to host a show.',
};

export function getRuleTemplates(
  reasons: ReportReason[],
): Record<string, string> {
  return Object.fromEntries(
    reasons.flatMap(reason => {
      const rule = RULES[reason];
      return rule ? [[REPORT_REASON_LABELS[reason], rule]] : [];
    }),
  );
}

export function getDecisionPrompts(
  reportCase: ReportCase,
): Record<CaseAction, ReasonPrompt> {
  const { targetType, author } = reportCase;
  const noun = REPORT_TARGET_NOUNS[targetType];
  const isShow = targetType === 'show';
  const verb = isShow ? 'End' : 'Remove';
  const hasContent = targetType !== 'user' && !isShow;
  const sanctionOptions = {
    isDestructive: true,
    isShownToMember: true,
    templates: getRuleTemplates(reportCase.reports.map(({ reason }) => reason)),
  };

  return {
    dismiss: {
      title: 'Dismiss this report?',
      message: `Nothing changes for ${author.username}. We'll tell whoever reported it that no rule was broken.`,
      confirmLabel: 'Dismiss report',
      successMessage: 'Report dismissed',
      templates: {
        'No rule broken': 'It breaks no rule.',
        'Not enough evidence': 'There is not enough evidence to act.',
      },
    },
    remove: {
      ...sanctionOptions,
      title: `${verb} this ${noun}?`,
      message: `It ${isShow ? 'ends' : 'disappears'} for everyone straight away, and this can't be undone. We'll tell ${author.username} why.`,
      confirmLabel: `${verb} ${noun}`,
      successMessage: isShow ? 'Show ended' : `The ${noun} is removed`,
    },
    suspend: {
      ...sanctionOptions,
      title: 'Suspend this member?',
      message: `${author.username} is signed out everywhere, their listings go off sale and their shows end. Open orders still settle.${hasContent ? ` The ${noun} is removed for good.` : ''}`,
      confirmLabel: 'Suspend member',
      successMessage: `${author.username} is suspended`,
    },
  };
}
