import { inEveryAppearance } from './everyAppearance';
import { delivered } from './sampleLabours';

inEveryAppearance('papers', async ({ clinic, open, shoot, keep }) => {
  await clinic.admit(...delivered());
  const phone = await open(clinic.sari);
  const { audit, closeCase, common, fields, identity, papers, timedAccount } = phone.words;
  await phone.openCase();
  await phone.tap(closeCase.title, new RegExp(`^${identity.title}`));
  await phone.type({ [fields.nik]: '9102 0145 0798 0003', [fields.village]: 'Wesaput' });
  await shoot(phone, 'identity');
  await phone.tap(common.save);
  await phone.button(new RegExp(`^${identity.title}`)).scrollIntoViewIfNeeded();
  await shoot(phone, 'closing');
  await phone.tap(closeCase.review);
  await shoot(phone, 'review');
  await phone.tap(closeCase.title);
  await phone.button(papers.title).waitFor();
  await shoot(phone, 'closed');
  await phone.tap(papers.title);
  await shoot(phone, 'list');
  await keep('claim.pdf', await phone.shared(`${papers.claim}: ${papers.share}`));
  await phone.goBack();
  await phone.openFromMenu(audit.title);
  await keep('account.pdf', await phone.shared(timedAccount.print));
});
