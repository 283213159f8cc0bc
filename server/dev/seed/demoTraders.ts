import type { Page } from '../../src/http/pagination.ts';
import type { Address } from '../../src/modules/addresses/schemas.ts';
import { TEST_CARDS } from '../../test/fakes/testCards.ts';
import { type Member, unwrapResponse } from '../apiClient.ts';
import type { PaymentDetails } from '../orderSteps.ts';
import type { DemoUsername } from './members.ts';
import type { SeedContext } from './seedContext.ts';

export type Trader = Member & PaymentDetails;

/** Full name, first line, city and postcode. The streets are invented. */
const ADDRESSES: Record<DemoUsername, string[]> = {
  maya_k: ['Maya Kapoor', '8 Sample Street', 'Bristol', 'BS6 5QT'],
  jo_22: ['Jo Whitaker', '14 Example Road', 'Leeds', 'LS6 1AB'],
  tomas: ['Tomas Novak', '3 Pattern Lane', 'Manchester', 'M20 2LT'],
  priya_edit: ['Priya Shah', '61 Button Row', 'London', 'E17 4QH'],
  vintage_nell: ['Nell Harper', '2 Bobbin Yard', 'Brighton', 'BN1 4EN'],
  ade_kicks: ['Ade Bello', '27 Eyelet Way', 'Birmingham', 'B13 8HW'],
  rosie_rails: ['Rosie Evans', '9 Thimble Close', 'Cardiff', 'CF11 9LJ'],
  finlay: ['Finlay Ross', '40 Tweed Terrace', 'Stirling', 'FK8 2QG'],
  hana_m: ['Hana Mori', '5 Selvedge Court', 'York', 'YO23 1DH'],
  sam_mod: ['Sam Taylor', '12 Hanger Hill', 'Sheffield', 'S7 1FD'],
};

/** Gives every demo member an address and a card. */
export async function createTraders({
  members,
}: SeedContext): Promise<Record<DemoUsername, Trader>> {
  const traders: Record<string, Trader> = {};

  for (const username of Object.keys(members) as DemoUsername[]) {
    const member = members[username];
    const [fullName, line1, city, postcode] = ADDRESSES[username];
    const address = await unwrapResponse(
      member.post<Address>('/addresses', { fullName, line1, city, postcode }),
    );
    const card = await unwrapResponse(
      member.post<{ id: string }>('/dev/cards', {
        cardNumber: TEST_CARDS.succeeding,
      }),
    );

    traders[username] = { ...member, addressId: address.id, cardId: card.id };
  }

  return traders as Record<DemoUsername, Trader>;
}

/** Returns the address and card that `createTraders` gave `member`. */
export async function getPaymentDetails(
  member: Member,
): Promise<PaymentDetails> {
  async function getFirstId(path: string): Promise<string> {
    const { items } = await unwrapResponse(
      member.get<Page<{ id: string }>>(path),
    );
    return String(items[0]?.id);
  }

  return {
    addressId: await getFirstId('/addresses'),
    cardId: await getFirstId('/cards'),
  };
}
