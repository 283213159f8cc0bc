import { screen } from '@testing-library/react-native';
import { createAccount, createPhoto, createUser } from './fixtures';
import { pressButton, renderScreen, user } from './renderApp';

export const CREATED_AT = '2027-01-08T09:00:00.000Z';

export function renderAsModerator(name, params?) {
  const account = createAccount({ username: 'sam_mod', role: 'moderator' });
  return renderScreen(name, params, { account });
}

/** Answers the open reason sheet. */
export async function submitReason(reason: string, buttonName: string) {
  await user.paste(screen.getByLabelText(/^(Reason|Note)/), reason);
  await pressButton(buttonName);
}

export function createReportCase(fields = {}) {
  return {
    id: '5',
    targetType: 'item',
    targetId: '10',
    author: createUser(),
    reason: 'counterfeit',
    evidence: {
      title: 'Leaf print sundress',
      text: 'Worn twice.',
      priceMinor: 1200,
      photos: [createPhoto()],
    },
    reportCount: 1,
    isShowLive: false,
    createdAt: CREATED_AT,
    reports: [
      {
        id: '1',
        reporter: createUser({ id: '3', username: 'tomas' }),
        reason: 'counterfeit',
        details: 'The label is wrong.',
        changedEvidence: null,
        createdAt: CREATED_AT,
      },
    ],
    isTargetVisible: true,
    isAuthorSuspended: false,
    upheldCaseCount: 0,
    decision: null,
    availableActions: ['dismiss', 'remove', 'suspend'],
    ...fields,
  };
}
