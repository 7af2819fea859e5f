import { closing, fhr } from '@lahira/domain/test/labours';
import { edit } from '@lahira/server/test/writes';
import { signIn } from '../browser/routines';
import { inEveryAppearance } from './everyAppearance';
import { delivered, slowLabour } from './sampleLabours';

inEveryAppearance('start', async ({ clinic, open, shoot }) => {
  const phone = await open();
  const { words } = phone;
  await shoot(phone, 'sign-in');
  await phone.setOffline(true);
  await phone.type({ [words.signIn.email]: 'bidan@clinic.test' });
  await phone.tap(words.signIn.sendCode);
  await shoot(phone, 'unreachable');
  await phone.setOffline(false);
  await phone.tap(words.common.retry);
  await phone.box(words.signIn.code).waitFor();
  await shoot(phone, 'code');
  await phone.tap(words.signIn.otherEmail);
  await signIn(phone, clinic.api);
  await phone.choose(words.setUp.facility, words.setUp.create);
  await shoot(phone, 'create-facility');
  await phone.choose(words.setUp.facility, words.setUp.join);
  await phone.type({
    [words.setUp.name]: 'Dewi',
    [words.members.joinCode]: clinic.sari.facility.joinCode,
  });
  await shoot(phone, 'join-facility');
  await phone.tap(words.setUp.submit);
  await shoot(phone, 'no-cases');
  await phone.tap(words.caseList.newCase);
  await shoot(phone, 'new-case');
  await phone.type({ [words.fields.age]: '7' });
  await phone.tap(words.caseForm.start);
  await shoot(phone, 'new-case-refused');
  await phone.box(words.fields.riskNotes).scrollIntoViewIfNeeded();
  await shoot(phone, 'new-case-foot');
  await phone.goBack();
  await shoot(phone, 'discard');
  await phone.tap(words.common.discard);
  await phone.openTab(words.history.title);
  await shoot(phone, 'no-history');
});

inEveryAppearance('coordinator', async ({ clinic, open, shoot }) => {
  await clinic.admit(...slowLabour());
  await clinic.admit(...delivered(), closing('10:00'));
  await clinic.newMidwife();
  const phone = await open(clinic.sari);
  const { settings, members } = phone.words;
  await phone.openTab(settings.title);
  await shoot(phone, 'settings');
  await phone.button(settings.signOut).scrollIntoViewIfNeeded();
  await shoot(phone, 'settings-foot');
  await phone.tap(members.title);
  await shoot(phone, 'members');
  await phone.tap(/^Dewi/);
  await shoot(phone, 'member');
});

inEveryAppearance('sync', async ({ clinic, open, shoot }) => {
  await clinic.admit(fhr('09:30', 140));
  await clinic.admit();
  const phone = await open(await clinic.newMidwife());
  const { words } = phone;
  await phone.tap(new RegExp(words.caseList.noObservations));
  await shoot(phone, 'empty-chart');
  await phone.goBack();
  await phone.tap(/140/, words.partograph.table);
  await phone.setOffline(true);
  await phone.tap(new RegExp(`^${words.shortTypes.fhr} 140`), words.common.edit);
  await shoot(phone, 'edit');
  await phone.enter([words.types.fhr, '130']);
  await phone.openFromMenu(words.closeCase.title);
  await phone.select(words.closeCase.outcome, words.codes.referred_out);
  await phone.tap(words.closeCase.review, words.closeCase.title);
  await phone.openFromMenu(words.audit.title);
  await shoot(phone, 'audit-offline');

  await phone.page.reload();
  await phone.openTab(words.settings.title);
  await phone.tap(words.settings.signOut);
  await shoot(phone, 'sign-out-unsent');
  await phone.tap(words.common.cancel, new RegExp(words.sync.title));
  await shoot(phone, 'waiting');
  const [{ id }] = (await clinic.sari.pull()).observations;
  await clinic.sari.push(edit({ entity: 'observation', id }, { valueNum: 150 }));
  await phone.setOffline(false);
  await phone.part('copy-mine').waitFor();
  await shoot(phone, 'conflict');
});

inEveryAppearance('trouble', async ({ clinic, open, shoot }) => {
  await clinic.admit(...slowLabour());
  const phone = await open(clinic.sari);
  const { words } = phone;
  await phone.openCase();
  await phone.openFromMenu(words.caseForm.editTitle);
  await shoot(phone, 'edit-admission');
  await phone.goBack();

  await phone.setOffline(true);
  // A clock that gives no number is the one way to crash a screen from outside.
  await phone.stopClockAt(NaN);
  await phone.text(words.common.crashTitle).waitFor();
  await shoot(phone, 'crash');
});
