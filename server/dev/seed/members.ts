/** Demo data: none of these members is a real person. */
export const DEMO_MEMBERS = [
  {
    username: 'maya_k',
    role: 'user',
    bio: 'Clearing out ten years of dresses. I post within a day and bundle happily.',
  },
  {
    username: 'jo_22',
    role: 'user',
    bio: 'Student in Leeds. Mostly denim, knits and trainers.',
  },
  {
    username: 'tomas',
    role: 'user',
    bio: 'Menswear, workwear and the odd good coat.',
  },
  {
    username: 'priya_edit',
    role: 'user',
    bio: 'Office favourites, all from a smoke-free home.',
  },
  {
    username: 'vintage_nell',
    role: 'user',
    bio: 'Market finds from the 70s to the 90s. Ask me for measurements.',
  },
  {
    username: 'ade_kicks',
    role: 'user',
    bio: 'Cleaned, laced and boxed before they leave me.',
  },
  {
    username: 'rosie_rails',
    role: 'user',
    bio: 'One in, one out. Offers welcome.',
  },
  {
    username: 'finlay',
    role: 'user',
    bio: 'Hill-walking kit that deserves more hills.',
  },
  {
    username: 'hana_m',
    role: 'user',
    bio: 'Moving house, so everything must go.',
  },
  {
    username: 'sam_mod',
    role: 'moderator',
    bio: 'Here to help when an order goes wrong.',
  },
] as const;

export type DemoUsername = (typeof DEMO_MEMBERS)[number]['username'];

export const DEMO_PASSWORD = 'rehang-demo';
