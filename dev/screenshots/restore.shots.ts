import { toIso } from '@lahira/domain';
import { newCoordinator } from '@lahira/server/test/callers';
import { admit, observe } from '@lahira/server/test/writes';
import { signIn } from '../browser/routines';
import { backUp, mark } from '../sync/backUp';
import { inEveryAppearance } from './everyAppearance';

inEveryAppearance('restore', async ({ clinic: { api }, open, shoot }) => {
  const restore = await backUp(api);
  const sari = await newCoordinator(api);
  const now = toIso(api.clock.now());
  const admission = admit({ patientName: 'Nurhayati Kusumaningrum', admittedAt: now });
  await sari.push(admission, observe(admission.id, { takenAt: now }));
  const phone = await open(sari);
  const { audit, errors, setUp } = phone.words;
  await phone.button(/^NK/).waitFor();

  await restore();
  await mark(api);
  await phone.page.reload();
  await phone.tap(errors.unauthorized);
  await signIn(phone, api, sari.email);
  await phone.choose(setUp.facility, setUp.create);
  await shoot(phone, 'set-up-again');
  await phone.tap(setUp.submit);
  await phone.tap(/^NK/);
  await phone.openFromMenu(audit.title);
  await phone.text(audit.putBackBy('Sari')).first().waitFor();
  await shoot(phone, 'audit');
});
