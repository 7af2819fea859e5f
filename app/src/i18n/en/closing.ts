export const closingWords = {
  offChart: {
    seeTable: (count: number) => `${count} more in the table, outside this chart`,
    caption: (count: number, start: string) =>
      `This chart starts at ${start}. Entries outside it: ${count}.`,
  },
  review: {
    replaces: 'This replaces what is recorded',
    modeDiffers: 'The outcome is not the mode of birth of any baby.',
    endsBabyChecks:
      "Her baby may still be on the ward, with checks due. Closing ends the baby's reminders.",
    doubtful: 'The delivery notes say No, but her record has signs of',
    changedMeanwhile: 'A colleague has just changed this record. Review it again.',
  },
  nextTwin: {
    title: (fetus: number) => `Is baby ${fetus} born too?`,
    message: (name: string, fetus: number) =>
      `${name} has just recorded the birth of baby ${fetus}.`,
  },
  mistakenBirth: { delete: 'Not born yet: delete this birth' },
  earlyPlacenta: {
    title: 'The placenta is already recorded',
    message: (time: string) =>
      `Its time, ${time}, is before this birth and will be cleared. Record the placenta again once it is delivered.`,
    recordBirth: 'Record the birth',
  },
  endedCase: {
    closed: (name: string, time: string) => `Closed by ${name}, ${time}.`,
    deleted: (name: string, time: string) => `Deleted by ${name}, ${time}.`,
    savesLate: 'A new entry that you had begun can still be saved. A change needs reopening.',
    outcomeStands: 'The case was already closed. That outcome stands.',
    savingRestores: 'Saving brings the case back.',
    leftOpen: (warnings: string) => `Still open: ${warnings}`,
    lateWarning: (warnings: string) => `Entries came after closing. Still open: ${warnings}`,
    unseenEntries: (warnings: string) =>
      `Closed before a colleague's entries reached this phone. Still open: ${warnings}`,
    babyChecksEnded:
      "Her baby's checks no longer ring. If the baby is still here, reopen the case and say that care goes on.",
    open: 'Open case',
    seeWarning: 'See warning',
    dismiss: 'Dismiss',
  },
};
