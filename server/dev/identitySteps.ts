import { unwrapResponse, type Member } from './apiClient.ts';
import type { VERIFICATION_OUTCOMES } from '../test/fakes/FakeIdentityProvider.ts';

/** Starts an identity check, and answers the fake provider's page with `outcome`. */
export async function completeIdentityCheck(
  member: Member,
  outcome: (typeof VERIFICATION_OUTCOMES)[number],
): Promise<void> {
  const { url } = await unwrapResponse(
    member.post<{ url: string }>('/me/identity/verifications'),
  );

  await member.post(new URL(url).pathname, Buffer.from(`outcome=${outcome}`), {
    'content-type': 'application/x-www-form-urlencoded',
  });
  await unwrapResponse(member.post('/me/identity/refresh'));
}
