export const practiceWords = {
  practice: {
    title: 'Practice',
    mark: 'PRACTICE',
    notReal: 'PRACTICE, NOT A REAL PATIENT',
    open: 'Open Practice',
    about: 'Practice is a ward of your own on this phone alone. Nothing in it is sent or counted.',
    neverRings: 'Practice never rings. If the phone rings, it is for a real labour.',
    notForRealWomen: 'Not for real patients',
    realLabours: (count: number) => count === 1 ? '1 real labour is waiting' : `${count} real labours are waiting`,
    inRealWard: (warnings: string) => `Real ward: ${warnings}`,
