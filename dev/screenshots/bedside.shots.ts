import { inEveryAppearance } from './everyAppearance';
import { delivered, secondDay, slowLabour, twinsAtRisk } from './sampleLabours';

inEveryAppearance('labours', async ({ clinic, open, shoot }) => {
  for (const labour of [slowLabour, twinsAtRisk, delivered]) {
    await clinic.admit(...labour());
  }
  const phone = await open(clinic.sari);
  const { words, page } = phone;
  await shoot(phone, 'case-list');
  await phone.openCase();
  await phone.setOffline(true);
  await shoot(phone, 'twins-offline');
  await phone.tap(words.partograph.menu);
  await shoot(phone, 'menu');
  await phone.tap(words.warnings.title);
  await shoot(phone, 'warnings');
  await phone.tap(phone.button(words.warnings.acknowledge).first());
  await shoot(phone, 'acknowledge');

  await phone.setOffline(false);
  await page.reload();
  await phone.openCase(1);
  await shoot(phone, 'partograph');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await shoot(phone, 'partograph-foot');
  await phone.tap(words.partograph.table);
  await shoot(phone, 'table');
  await phone.tap(phone.button(new RegExp(`^${words.shortTypes.fhr} 1`)).first());
  await shoot(phone, 'entry');
  await phone.tap(words.common.close, words.partograph.chart);
  await page.setViewportSize({ width: 640, height: 360 });
  await shoot(phone, 'sideways');
});

inEveryAppearance('entry', async ({ clinic, open, shoot }) => {
  await clinic.admit(...slowLabour());
  const phone = await open(clinic.sari);
  const { entry, types, readings, common } = phone.words;
  await phone.openCase();
  await phone.tap(entry.fullExam);
  await phone.choose(types.fhr, '100');
  await phone.choose(entry.lastDigit, '4');
  await shoot(phone, 'fhr');
  await phone.enter();
  await phone.choose(readings.count, '3');
  await shoot(phone, 'contraction');
  await phone.press([readings.duration, '45'], [types.pulse, '80'], [entry.lastDigit, '4']);
  await phone.enter([readings.systolic, '100'], [readings.diastolic, '120']);
  await shoot(phone, 'bp-refused');
  await phone.tap(entry.skip, common.discard);
  for (const name of ['temp', 'dilation', 'descent', 'liquor', 'moulding', 'urine']) {
    await shoot(phone, name);
    await phone.tap(entry.skip);
  }
  await shoot(phone, 'undo');
  for (const kind of ['oxytocin', 'drug', 'note']) {
    await phone.startEntry(kind);
    await shoot(phone, kind);
    await phone.tap(common.close);
  }
  await phone.startEntry('dilation');
  await phone.tap(`${entry.time}: ${entry.now}`);
  await shoot(phone, 'time');
  await phone.tap(common.close);
  await phone.enter([types.dilation, '5']);
  await shoot(phone, 'lower-dilation');
});

inEveryAppearance('birth', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(...delivered());
  const phone = await open(clinic.sari);
  const { words } = phone;
  await phone.openCase();
  await shoot(phone, 'fourth-stage');
  await phone.button(words.entities.deliveryNotes).scrollIntoViewIfNeeded();
  await shoot(phone, 'checks');
  for (const kind of ['uterus', 'bladder', 'blood_loss']) {
    await phone.startEntry(kind);
    await shoot(phone, kind);
    await phone.tap(words.common.close);
  }
  for (const [name, button] of [
    ['baby', new RegExp(`^${words.birth.babyBorn}`)],
    ['delivery-notes', words.entities.deliveryNotes],
  ]) {
    await phone.tap(button);
    await shoot(phone, name);
    await phone.goBack();
  }
  await phone.tap(words.closeCase.title);
  await shoot(phone, 'close-case');
  await phone.tap(words.closeCase.review);
  await shoot(phone, 'review');
  await phone.tap(words.closeCase.title, words.partograph.chart);
  await shoot(phone, 'closed');
  await phone.tap(words.partograph.menu);
  await keep('partograph.pdf', await phone.shared(words.partograph.print));
  await phone.openFromMenu(words.entities.deliveryNotes);
  await shoot(phone, 'closed-notes');
  await phone.goBack();
  await phone.openFromMenu(words.audit.title);
  await shoot(phone, 'audit');
  await phone.page.reload();
  await phone.openTab(words.history.title);
  await shoot(phone, 'history');
});

inEveryAppearance('referral', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(...slowLabour());
  const phone = await open(clinic.sari);
  const { referral, fields, codes, partograph } = phone.words;
  await phone.openCase();
  await phone.openFromMenu(phone.words.referralForm.refer);
  await phone.type({
    [fields.destination]: 'RSUD Kota',
    [referral.searchDiagnosis]: 'partus lama',
  });
  await shoot(phone, 'search');
  await phone.tap(/O63\.9/);
  await phone.tick(codes.transport);
  await shoot(phone, 'checklist');
  await phone.text(referral.lastObservations).scrollIntoViewIfNeeded();
  await shoot(phone, 'summary');
  await keep('referral.txt', await phone.shared(referral.shareText));
  await keep('referral.pdf', await phone.shared(referral.sharePdf));
  await phone.button(referral.callOff).scrollIntoViewIfNeeded();
  await shoot(phone, 'chart');
  await phone.goBack();
  await phone.tap(partograph.menu);
  await keep('partograph.pdf', await phone.shared(partograph.print));
});

inEveryAppearance('long-labour', async ({ clinic, open, shoot, keep }) => {
  await clinic.setClock('07:00+1');
  await clinic.admit(...slowLabour(), ...secondDay());
  const phone = await open(clinic.sari);
  await phone.openCase();
  await shoot(phone, 'partograph');
  await phone.tap(phone.words.partograph.menu);
  await keep('partograph.pdf', await phone.shared(phone.words.partograph.print));
});
