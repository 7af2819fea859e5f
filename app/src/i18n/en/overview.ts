export const overviewWords = {
  overview: {
    open: 'Overview',
    title: 'The whole labour',
    hint: 'Tap a place to see it larger',
  },
  grid: {
    admitted: 'Admitted',
    ruptured: 'Membranes ruptured',
    referralDecided: 'Referral decided',
    referralLeft: 'Left on referral',
  },
};
