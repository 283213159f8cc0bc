import { type Member, unwrapResponse } from '../../dev/apiClient.ts';

export const ADDRESS = {
  fullName: 'Sam Example',
  line1: '14 Example Road',
  city: 'Leeds',
  postcode: 'LS6 1AB',
};

export function createAddress(user: Member, fields = {}) {
  return unwrapResponse(user.post('/addresses', { ...ADDRESS, ...fields }));
}
