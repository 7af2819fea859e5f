export const correctionsWords = {
  reopen: {
    title: 'Reopen to correct',
    message: 'Your name and reason go into the audit and onto the printed partograph.',
    question: 'Is she still in your care?',
    onlyCorrecting: 'No, only correcting',
    stillInCare: 'Yes, care goes on',
    nothingRings: 'Nothing will fall due or ring.',
    remindersResume: 'Due times and reminders start again.',
    ringsForEscort: 'She has left on a referral. She rings only for a midwife who is with her.',
    ringsForBaby: 'A baby who stayed rings on the ward.',
    confirm: 'Reopen',
    beingCorrected: 'Reopened to correct',
    resumeCare: 'Resume care',
    closeAgain: 'Close again',
    onPrint: 'Reopened after closing',
  },
  decide: {
    inRecord: 'In the record now',
    fieldsHint: 'You and a colleague gave different values here. Everything else is kept.',
    sendAgain: 'Send again',
    empty: 'Empty',
  },
};
