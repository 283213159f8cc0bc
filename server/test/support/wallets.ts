import { type Member, unwrapResponse } from '../../dev/apiClient.ts';

export function getWallet(user: Member) {
  return unwrapResponse(user.get('/wallet'));
}
