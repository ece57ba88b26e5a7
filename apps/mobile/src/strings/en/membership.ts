export const membership = {
  title: 'This comes with membership',
  reasons: {
    explanations: 'You have used today’s 3 free AI explanations. Members have no limit.',
    shadowing: 'Members practise with a natural voice and get a pitch score.',
    recap: 'Members get a recap of each week.',
    sync: 'Members can keep their deck in step across devices.',
  },
  see: 'See membership',
  notNow: 'Not now',
};
