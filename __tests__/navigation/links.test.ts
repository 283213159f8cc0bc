import { expect, test } from '@jest/globals';
import { findLinkedRoute } from '../../src/navigation/links';

test.each([
  ['/orders/42', 'OrderDetail', { orderId: '42' }],
  ['rehang://share/ab12', 'SharedShow', { shareSlug: 'ab12' }],
  ['https://rehang.example/share/items/10/', 'SharedItem', { itemId: '10' }],
])('%s names the %s screen', (link, name, params) => {
  expect(findLinkedRoute(link)).toMatchObject({ name, params });
});

test.each(['?preview=1', '#photos'])('the suffix %s is ignored', suffix => {
  expect(findLinkedRoute(`rehang://items/10${suffix}`).params).toEqual({
    itemId: '10',
  });
});

test.each([
  'rehang://return',
  'https://rehang.example/',
  'rehang://threads/7%2Foffers',
  'rehang://items/%',
])('%s names no screen', link => {
  expect(findLinkedRoute(link)).toBeUndefined();
});
