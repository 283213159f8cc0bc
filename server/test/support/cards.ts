import { type Member, unwrapResponse } from '../../dev/apiClient.ts';
import { TEST_CARDS } from '../fakes/testCards.ts';

export { TEST_CARDS };

export function createCard(user: Member, cardNumber = TEST_CARDS.succeeding) {
  return unwrapResponse(user.post('/dev/cards', { cardNumber }));
}
