export const practiceWords = {
  practice: {
    title: 'Practice',
    mark: 'PRACTICE',
    notReal: 'PRACTICE, NOT A REAL PATIENT',
    open: 'Open Practice',
    about: 'Practice is a ward of your own on this phone alone. Nothing in it is sent or counted.',
    neverRings: 'Practice never rings. If the phone rings, it is for a real labour.',
    notForRealWomen: 'Not for real patients',
    realLabours: (count: number) =>
      count === 1 ? '1 real labour is waiting' : `${count} real labours are waiting`,
    inRealWard: (warnings: string) => `Real ward: ${warnings}`,
    moveClock: 'Move the clock on',
    clock: 'Practice clock',
    clear: 'Clear Practice',
    clearTitle: 'Clear Practice?',
    clearMessage:
      'Every practice case is erased, and the clock goes back to the true time. Real records stay as they are.',
    clearYes: 'Clear',
    leave: 'Go to the real ward',
    left: 'This is the real ward.',
    stillTitle: 'This is still Practice',
    stillMessage: 'Nothing here is sent, and nothing rings. Record a real woman in the real ward.',
    stay: 'Keep practising',
    neverSent: 'Only on this phone',
    noEarlierValues: 'Practice does not show the earlier values of edited entries.',
  },
};
