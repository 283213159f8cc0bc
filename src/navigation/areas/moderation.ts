import type { CaseQueue } from '../../shared/api/generatedApi';
import { AuditLogScreen } from '../../view/screens/moderation/AuditLogScreen';
import { CaseQueueScreen } from '../../view/screens/moderation/CaseQueueScreen';
import { ClaimQueueScreen } from '../../view/screens/moderation/ClaimQueueScreen';
import { FlagQueueScreen } from '../../view/screens/moderation/FlagQueueScreen';
import { ModeratorConsoleScreen } from '../../view/screens/moderation/ModeratorConsoleScreen';
import { ReportCaseScreen } from '../../view/screens/moderation/reportCase/ReportCaseScreen';
import { SuspensionsScreen } from '../../view/screens/moderation/SuspensionsScreen';
import { VerificationQueueScreen } from '../../view/screens/moderation/VerificationQueueScreen';
import { defineScreen, type ScreenDefinition } from '../defineScreen';

export type ModerationParamList = {
  ModeratorConsole: undefined;
  ClaimQueue: undefined;
  VerificationQueue: undefined;
  CaseQueue: { queue: CaseQueue };
  ReportCase: { caseId: string };
  FlagQueue: undefined;
  Suspensions: undefined;
  AuditLog: undefined;
};

export const MODERATION_SCREENS: ScreenDefinition[] = [
  defineScreen('ModeratorConsole', ModeratorConsoleScreen, {
    path: 'moderation',
  }),
  defineScreen('ClaimQueue', ClaimQueueScreen),
  defineScreen('VerificationQueue', VerificationQueueScreen),
  defineScreen('CaseQueue', CaseQueueScreen),
  defineScreen('ReportCase', ReportCaseScreen),
  defineScreen('FlagQueue', FlagQueueScreen),
  defineScreen('Suspensions', SuspensionsScreen),
  defineScreen('AuditLog', AuditLogScreen),
];
