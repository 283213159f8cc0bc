/**
 * What a token describes:
 * - `item`: the requested item.
 * - `purpose`: its occasion or wearer, "for a party".
 * - `detail`: a part of it, "with a gold chain".
 * - `reference`: another item, "to go with my red dress".
 * - `negated`: what it must not be, "not wool".
 */
export type TokenRole = 'item' | 'purpose' | 'detail' | 'reference' | 'negated';
