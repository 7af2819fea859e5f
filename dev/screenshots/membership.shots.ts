import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('membership', async ({ clinic, open, shoot }) => {
  await clinic.admit();
  await clinic.newMidwife();
  const phone = await open(clinic.sari);
  const { common, members, membership, settings, setUp } = phone.words;
  await phone.button(members.checkMember).scrollIntoViewIfNeeded();
  await shoot(phone, 'notice');
  await phone.tap(members.checkMember);
  await shoot(phone, 'members');
  await phone.tap(/^Dewi/, members.appoint);
  await shoot(phone, 'role');
  await phone.page.reload();
  await phone.openTab(settings.title);
  await phone.tap(/^Sari/);
  await phone.type({ [setUp.name]: 'Sari Wulandari Kusumaningrum' });
  await shoot(phone, 'profile');
  await phone.tap(common.save);
  await shoot(phone, 'settings');
  await phone.tap(membership.facility);
  await shoot(phone, 'facility');
  await phone.goBack();
  await phone.tap(membership.leave, membership.leaveNow);
  await shoot(phone, 'leave-refused');
});
