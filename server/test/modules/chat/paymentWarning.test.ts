import { expect, test } from 'vitest';
import { suggestsOffAppPayment } from '../../../src/modules/chat/paymentWarning.ts';

test.each([
  'pay here https://rehang-pay.example/123',
  'go to www.example.de',
  'it is cheaper on example.co.uk',
  'wa.me/447700900123',
  'email sam@example.fr',
  'text me 07700 900123',
  'call +44 (0)7700-900-123',
  '０７７００９００１２３',
  '20-00-00, acc 55779911',
  'GB29 NWBK 6016 1331 9268 19',
  '4242 4242 4242 4242',
  "What's your sort code?",
  'Can you do PayPal?',
  'pay\u200bpal friends and family',
])('"%s" is flagged', text => {
  expect(suggestsOffAppPayment(text)).toBe(true);
});

test.each([
  'Would you take £12.50?',
  'Pit to pit 48 cm, length 102 cm, sleeve 60 cm',
  'I can post on 14-01-27 before 09:30',
  'It is a size 10. UK sizing runs small',
  'Levi’s 501 W32 L34',
  'Tracking is RH0123456789GB',
  'Thanks.Me too!',
])('"%s" is not flagged', text => {
  expect(suggestsOffAppPayment(text)).toBe(false);
});
