export const peopleWords = {
  pin: {
    set: 'Set a PIN',
    hint: 'Lahira asks for it when it starts, and after five minutes away. Reminders still ring.',
    change: 'Change PIN',
    remove: 'Remove PIN',
    enter: 'Enter your PIN',
    enterCurrent: 'Enter your current PIN',
    choose: 'Choose a PIN of 4 digits',
    repeat: 'Enter the same PIN again',
    different: 'The two PINs differed. Choose one again.',
    wrong: 'Wrong PIN. Try again.',
    wait: (seconds: number) => `Too many wrong tries. Wait ${seconds} s.`,
    typed: (count: number) => `Digits entered: ${count} of 4`,
    erase: 'Erase a digit',
    forgot: 'Forgot PIN',
    saved: 'PIN saved',
    removed: 'PIN removed',
    neededToShare: 'On a shared phone, each midwife has her own PIN.',
  },
  people: {
    change: 'Change midwife or workplace',
    changeMidwife: 'Change midwife',
    changeWorkplace: 'Change workplace',
    lockNow: 'Lock now',
    addColleague: 'Add a colleague to this phone',
    addColleagueHint: 'She signs in once by e-mail, and after that with her PIN.',
    signInByEmail: 'Sign in by e-mail',
    addWorkplace: 'Add a workplace',
    addWorkplaceHint: 'For example your own practice. Its records are kept apart.',
    confirmEmail: (email: string) =>
      `We first send a code to ${email}, to be sure that it is you. Then you join a facility or set one up.`,
    recordingAs: (who: string) => `Recording: ${who}`,
    noLongerMember: (name: string, facility: string) =>
      `${name} is no longer a member of ${facility}, and was signed out there.`,
    colleaguesReminder: (name: string, facility: string) =>
      `That reminder is for ${facility}. ${name} can open it.`,
    handoverWaitsFor: (name: string) => `A handover waits for ${name}`,
    recordsStay:
      'The records and reminders stay on this phone for your colleagues. Your unsent entries go at the next signal, in your name.',
    alsoSignsOutOf: (facility: string) =>
      `You are also signed out of ${facility}, whose labours you can then no longer open here. Signing in again needs a signal.`,
    signOutOnlyOf: (facility: string) => `Sign out of ${facility} only`,
  },
};
