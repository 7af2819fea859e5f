import {
  babyBreathing,
  babyCheck,
  babyTemp,
  birth,
  bloodLoss,
  bp,
  breathing,
  caseAdmitted,
  changed,
  dilation,
  drug,
  everythingAt,
  fhr,
  injection,
  iso,
  liquor,
  note,
  ofTwin,
  oxytocin,
  placenta,
  pulse,
  referral,
  reflex,
  sign,
  urine,
  uterus,
} from '@lahira/domain/test/labours';
import { inEveryAppearance } from './everyAppearance';
import { delivered, secondDay } from './sampleLabours';

const action = (clock, code) => changed(note(clock, code), { action: code });

const referred = (clock, details) =>
  referral(clock, {
    destination: 'RSUD Kota, IGD PONEK',
    acceptedBy: 'dr. Rina, Sp.OG',
    escort: 'Bidan Dewi',
    contactPhone: '0812 3456 7890',
    haemoglobin: 9.4,
    bloodGroup: 'group_o',
    rhesus: 'rh_positive',
    allergies: 'Ampisilin',
    checklist: ['escort', 'letter', 'transport'],
    ...details,
  });

const LETTERS = {
  normal: delivered,
  long: () => [
    ...secondDay(),
    oxytocin('09:00+1', 8, 5),
    fhr('13:50+1', 168),
    referred('13:50+1', { referralReason: 'Partus lama' }),
  ],
  eclampsia: () => [
    caseAdmitted('08:00', { riskFactors: ['hypertension'] }),
    ...everythingAt('08:10'),
    urine('09:00', '3'),
    urine('09:14', undefined, undefined, 150),
    sign('08:55', 'headache'),
    sign('09:05', 'fit'),
    sign('09:30', 'fit'),
    bp('09:05', 190, 120),
    bp('09:25', 210, 130),
    bp('09:50', 165, 105),
    fhr('09:15', 96),
    fhr('09:45', 128),
    breathing('09:45', 18),
    reflex('09:45', 'present'),
    drug('09:10', 'MgSO4 40%', '4 g IV'),
    drug('09:20', 'MgSO4 40%', '6 g dalam RL 500 mL, 28 tpm'),
    drug('09:32', 'MgSO4 40%', '2 g IV'),
    drug('09:35', 'Nifedipin', '10 mg oral'),
    action('09:06', 'left_side'),
    action('09:06', 'oxygen'),
    action('09:08', 'iv_line'),
    action('09:14', 'catheter'),
    action('09:22', 'doctor_phoned'),
    referred('09:25', {
      referralReason: 'Kejang dua kali, hipertensi berat',
      icdCode: 'O15.1',
      icdTitle: 'Eklamsia dalam persalinan',
    }),
  ],
  haemorrhage: () => [
    caseAdmitted('05:00'),
    ...everythingAt('05:10'),
    dilation('08:20', 10),
    birth('08:45', {
      babySex: 'M',
      weightGrams: 3900,
      apgar1: 8,
      apgar5: 9,
      mode: 'spontaneous_vaginal',
    }),
    injection('08:46'),
    placenta('09:20', {
      placentaComplete: false,
      placentaCare: ['manual_removal'],
      tearDegree: '4',
      atony: true,
      atonyCare: ['bimanual_compression', 'oxytocin_drip'],
    }),
    bloodLoss('09:20', 600),
    bloodLoss('09:45', 500),
    uterus('09:45', 'soft'),
    bp('09:30', 100, 60),
    bp('09:50', 85, 50),
    pulse('09:30', 112),
    pulse('09:50', 128),
    oxytocin('09:25', 60, 20),
    drug('09:28', 'Asam traneksamat', '1 g IV'),
    drug('09:35', 'Misoprostol', '800 mcg SL'),
    action('09:22', 'iv_line'),
    referred('09:40', {
      referralReason: 'Perdarahan pascasalin',
      diagnosisText: 'HPP e.c. atonia dan sisa plasenta',
    }),
  ],
};

for (const [name, entries] of Object.entries(LETTERS)) {
  inEveryAppearance(`letter-${name}`, async ({ clinic, open, shoot, keep }) => {
    await clinic.setClock(name === 'long' ? '14:00+1' : '10:00');
    await clinic.admit(...entries());
    const phone = await open(clinic.sari);
    const { words } = phone;
    await phone.openCase();
    await phone.openFromMenu(words.referral.title);
    await shoot(phone, 'form');
    await phone.text(words.fields.rhesus).scrollIntoViewIfNeeded();
    await shoot(phone, 'details');
    await keep('letter.pdf', await phone.shared(words.referral.sharePdf));
  });
}

inEveryAppearance('letter-twin', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(
    caseAdmitted('06:00', { fetusCount: 2, gestationWeeks: 35 }),
    ...everythingAt('06:10'),
    drug('06:30', 'Deksametason', '6 mg IM'),
    liquor('08:30', 'M'),
    dilation('08:30', 10),
    birth('09:00', { weightGrams: 2400, destination: 'RSUD Kota' }),
    birth('09:10', {
      fetus: 2,
      babySex: 'F',
      mode: 'spontaneous_vaginal',
      weightGrams: 1900,
      apgar1: 3,
      apgar5: 7,
      resuscitation: ['dried', 'ventilated'],
      vitaminKAt: iso('09:30'),
      lastFeedAt: iso('09:35'),
      babyTreatment: 'O2 nasal 0,5 L/menit sejak 09.20',
    }),
    placenta('09:20'),
    ofTwin(2, babyTemp('09:40', 35.8)),
    ofTwin(2, babyBreathing('09:40', 72)),
    ofTwin(2, babyCheck('09:40', 'hard_breathing')),
  );
  const phone = await open(clinic.sari);
  const { words } = phone;
  await phone.openCase();
  await phone.tap(words.warnings.refer);
  await phone.type({ [words.fields.destination]: 'RSUD Kota' });
  await shoot(phone, 'form');
  await phone.text(words.referralForm.notNamed).scrollIntoViewIfNeeded();
  await shoot(phone, 'referrer');
  await keep('letter.pdf', await phone.shared(words.referral.sharePdf));
});
