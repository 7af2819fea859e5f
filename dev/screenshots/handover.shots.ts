import {
  bp,
  caseAdmitted,
  dilation,
  drug,
  everythingAt,
  fhr,
  iso,
  oxytocin,
  referral,
} from '@lahira/domain/test/labours';
import { newColleague } from '@lahira/server/test/callers';
import { inEveryAppearance } from './everyAppearance';

const NAME = 'Nurhayati Kusumaningrum';

inEveryAppearance('handover', async ({ clinic, open, shoot }) => {
  await clinic.admit(
    caseAdmitted('05:00', { patientName: NAME, bed: '2' }),
    dilation('08:45', 4),
    ...everythingAt('09:45'),
    bp('09:50', 150, 100),
    oxytocin('09:00', 12, 5),
    drug('09:10', 'MgSO4', '4 g IV'),
  );
  await clinic.admit(
    fhr('08:10', 90),
    referral('08:15', { leftAt: iso('08:30'), destination: 'RSUD Kota' }),
  );
  await newColleague(clinic.api, clinic.sari, 'Rina Puspitasari');
  const dewi = await open(await clinic.newMidwife());
  const sari = await open(clinic.sari);
  const { handover, duty, escort } = sari.words;

  await sari.button(handover.handOver).waitFor();
  await shoot(sari, 'list');
  await sari.tap(handover.handOver);
  await sari.choose(handover.colleague, 'Dewi');
  await sari.type({
    [handover.noteFor(NAME)]: 'Takut jarum. Suami sedang mengambil darah di PMI.',
  });
  await shoot(sari, 'hand-over');
  await sari.tap(handover.send(1));

  await dewi.button(handover.incoming('Sari', 1)).waitFor();
  await shoot(dewi, 'offered');
  await dewi.tap(handover.incoming('Sari', 1));
  await shoot(dewi, 'accept');
  await dewi.tap(handover.accept(1));
  await dewi.openCase();
  await shoot(dewi, 'note');
  await dewi.tap(/Takut jarum/);
  await shoot(dewi, 'notes');

  await sari.tap(duty.goOff);
  await sari.choose(duty.show, duty.mine);
  await shoot(sari, 'off-duty');
  await sari.tap(/^SA/);
  await shoot(sari, 'left');
  await sari.tap(sari.text(escort.start));
  await sari.goBack();
  await shoot(sari, 'escort');
});
