export const questionWords = {
  doubts: {
    saveAnyway: 'Save anyway',
    higherTitle: 'Higher than later?',
    intactTitle: 'Intact after a rupture?',
    rupturedAt: (time: string) => `Her membranes ruptured at ${time}.`,
    intactAt: (time: string) => `Her membranes are recorded as intact later, at ${time}.`,
    repeatTitle: 'Already recorded',
    repeatMessage: (what: string, time: string) => `${what} is already on the chart at ${time}.`,
    dripTitle: 'The drip has a later entry',
    dripMessage: (time: string) =>
      `It was running at ${time}, so it will still count as running after this stop.`,
    leftTitle: 'Are you with the mother?',
    leftMessage: (what: string, time: string) =>
      `This is an entry for the mother, who left at ${time}: ${what}. If you save it, she rings for you as her escort.`,
    withHer: 'I am with her',
    isRight: 'It is right',
    parityTitle: (parity: string) => `Is ${parity} right?`,
    parityMessage:
      'G counts this pregnancy, and P only earlier births. These numbers fit only if she has had twins.',
    admissionTitle: 'Is the day right?',
    admissionMessage: (time: string, age: string) => `Her admission is set to ${time}, ${age}.`,
  },
  entryTime: {
    dayTitle: 'Which day?',
    aheadMessage: (clock: string) => `${clock} has not come yet today. Did you mean yesterday?`,
    yesterday: 'Yesterday',
    dayMessage: (clock: string) => `On which day was it ${clock}?`,
    takenTitle: 'When was this taken?',
    pausedMessage: (time: string) =>
      `This examination is set to ${time}, and time has passed since.`,
    waitedMessage: (time: string) => `You entered this at ${time}, and it is not saved yet.`,
    at: (time: string) => `At ${time}`,
    nowAt: (time: string) => `Now, ${time}`,
    bornAt: (time: string) => `The baby was born at ${time}. Choose a time up to then.`,
    afterBirth: 'Not saved: that time is after the birth.',
    beforeBirth: 'Taken before the birth',
    nothingCopied: (time: string) => `Nothing was saved for ${time}.`,
  },
  duplicate: {
    notice: (what: string) => `${what} may be recorded twice`,
    check: 'Check',
    title: 'Was this one or two?',
    message: (what: string, name: string) =>
      `If it was one, ${name}'s entry stays (${what}) and the other is deleted.`,
    closed: 'This case is closed. Reopen it to answer.',
    one: 'It was one',
    two: 'They were two',
    countedOnce: (what: string) => `Counted once: ${what}`,
  },
};
