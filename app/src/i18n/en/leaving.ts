export const leavingWords = {
  signOut: {
    title: 'Sign out?',
    allSent:
      'Everything has been sent. The records will be erased from this phone, and reminders will stop.',
    unconfirmed:
      'The server has not answered yet. Records that were sent earlier will be erased from this phone, and reminders will stop.',
    waiting: (count: number) =>
      `Entries not sent or not decided yet: ${count}. They stay hidden on this phone, and unsent ones go at the next signal. The other records will be erased, and reminders will stop.`,
    onlyCopy:
      'The server cannot confirm that it has these records, so this phone may hold the only copy. They stay hidden here until it can, which may need you to sign in again. Reminders will stop.',
    noWayBack: (count: number) =>
      `Active labours: ${count}. Without a signal, nobody can sign in on this phone to record them until it returns.`,
    leftovers:
      'Entries are still waiting on this phone. They go at the next signal. If this notice stays, sign in.',
    left: 'You have left the facility, so its records were erased from this phone.',
  },
  formerMemberEntries: {
    title: 'Entries of former members',
    notice: (name: string, count: number) =>
      `Entries to review from former member ${name}: ${count}`,
    hint: 'These came from a phone after its owner had left or been removed. They are on no chart until you take them in.',
    newCase: 'Not in the record yet',
    unknownCase: 'Unknown case',
    showAll: (count: number) => `Show all ${count}`,
    take: 'Take into the record',
    leaveOut: 'Leave out',
    leaveOutTitle: 'Leave these entries out?',
    leaveOutMessage:
      "They cannot be taken in afterwards. The server's audit keeps them as refused.",
    taken: 'Taken into the record',
    partlyTaken: (count: number) =>
      `Entries that clash with the record and were not taken in: ${count}. The case's audit shows them.`,
    empty: 'No entries are waiting.',
    sentBy: (name: string) => `Sent in by ${name}`,
  },
};
