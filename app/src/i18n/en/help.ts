import { HOUR, LIMITS } from '@lahira/domain';
import { accountWords } from './account';
import { birthWords } from './birth';
import { commonWords } from './common';
import { emergencyWords } from './emergency';
import { handoverWords } from './handover';
import { labourWords } from './labour';
import { papersWords } from './papers';
import { warningWords } from './warnings';

// Buttons are named by their own labels, so that Help follows when one is renamed.
const { sync } = accountWords;
const { arrival, birth, closeCase } = birthWords;
const { common } = commonWords;
const { emergency, quickAdd } = emergencyWords;
const { duty, handover } = handoverWords;
const { caseList, entry, partograph } = labourWords;
const { papers } = papersWords;
const { warnings } = warningWords;

export const helpWords = {
  help: {
    title: 'Help',
    row: 'Help and practice',
    howTo: 'How to',
    lookUp: 'Look up',
    legend: 'Marks on the chart',
    limits: 'When Lahira warns',
    intervals: 'When checks fall due',
    judgement:
      'Lahira records and warns. It never advises a drug or a dose, and it does not replace your judgement.',
  },
  howTo: {
    admit: {
      title: 'Admit a woman',
      steps: [
        `Tap “${caseList.newCase}” below the list, and fill in the form.`,
        `With no time for that, tap “${arrival.title}” and complete her details later.`,
      ],
    },
    record: {
      title: 'Record a round',
      steps: [
        `Tap “${entry.round}” on her card or her chart. It asks for whatever is due.`,
        `For 144, tap 140 and then 4. A normal value is saved at its last key, and an abnormal one needs “${common.save}”.`,
        `“${entry.fullExam}” asks for everything. “${quickAdd.add}” takes a single reading, a drug or a note.`,
      ],
    },
    correct: {
      title: 'Correct an entry or its time',
      steps: [
        `Just after saving, tap “${common.undo}”.`,
        'Later, tap its mark on the chart to edit or delete it.',
        `For a reading that you took earlier, tap “${entry.now}” on its sheet and set the time.`,
      ],
    },
    warning: {
      title: 'Answer a warning',
      steps: [
        'Tap the bar above the chart to see her warnings, each with its limit.',
        `Tap “${warnings.acknowledge}”, and then what you did.`,
      ],
    },
    emergency: {
      title: 'Record an emergency, and refer',
      steps: [
        `Tap “${emergency.title}” below her chart, and then the danger sign. Each thing that you do is one tap.`,
        `“${warnings.refer}” writes the letter from her record. Share it as a PDF or as text.`,
      ],
    },
    birth: {
      title: 'Record the birth, close and print',
      steps: [
        `Tap “${birth.babyBorn}” at the birth, and add the details when your hands are free.`,
        `The oxytocin injection and the placenta are one tap each. “${entry.round}” then takes the checks after the birth.`,
        `Finish with “${closeCase.title}”. “${partograph.print}” and “${papers.title}” are in the menu at the top right.`,
      ],
    },
    handOver: {
      title: 'Hand over to a colleague',
      steps: [
        `Tap “${handover.handOver}” above the list, and choose the colleague and the women.`,
        `They are yours until she accepts. Then tap “${duty.goOff}”, and the ward stops ringing for you.`,
      ],
    },
    offline: {
      title: 'Work with no signal',
      steps: [
        'Record as usual. Warnings, reminders and printing need no signal.',
        'Open Lahira when the signal returns, and it sends everything. Signing in needs a signal, so do not sign out meanwhile.',
      ],
    },
  },
  legend: {
    heartRate: 'Fetal heart rate at the top, and her pulse further down',
    secondTwin: "The second twin's heart rate",
    dilation: 'Dilation, in cm',
    descent: 'Descent: fifths of the head felt above the pelvis',
    alertLine: 'Alert line, which rises 1 cm an hour',
    actionLine: `Action line, ${LIMITS.lag.actionLine / HOUR} hours after the alert line`,
    shortContraction: (seconds: number) =>
      `A contraction under ${seconds} seconds. There is a square for each one in 10 minutes`,
    mediumContraction: (from: number, to: number) => `A contraction of ${from} to ${to} seconds`,
    longContraction: (seconds: number) => `A contraction over ${seconds} seconds`,
    bloodPressure: 'Blood pressure, from systolic down to diastolic',
    abnormal: 'Abnormal. So is a red, underlined letter or number',
    offScale: 'Absent, below the scale, above the scale',
    moreEntries: 'A folded corner, or +1 above a drug: tap for more entries',
    unsent: 'Saved on this phone, and not yet sent',
    undecided: `Needs your decision in “${sync.title}”`,
  },
  intervals: {
    firstStage: 'First stage',
    afterBirth: 'Third and fourth stage',
    afterAbnormalFhr: 'After any abnormal fetal heart rate',
    afterUrgentSign: 'After an urgent danger sign',
    afterMagnesium: 'After a dose of magnesium',
    every: (interval: string) => `Every ${interval}`,
    everyFor: (interval: string, length: string) => `Every ${interval} for ${length}`,
    thenEvery: (interval: string, end: string) => `Then every ${interval} until ${end}`,
    everyAfterPlacenta: (interval: string, start: string) =>
      `From ${start} after the placenta, every ${interval}`,
    hoursAfterBirth: (hours: string) => `${hours} h after the birth`,
    rule: (delay: string) =>
      `The shortest interval that applies wins. The phone rings ${delay} after a check is due.`,
  },
};
