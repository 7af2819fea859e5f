import { filesOn } from './leaving';
import { twoPhones } from './twoPhones';

const clinic = twoPhones();

it.each(['dewi', 'sari'])(
  "sends Dewi's unsent reading when %s signs in under a new key",
  async (member) => {
    const { sari, dewi, caseId } = clinic;
    const { email } = clinic[member].session();
    const authorId = dewi.session().user.id;
    await dewi.observe(caseId);
    await dewi.services.keystore.clear();
    await dewi.restart();

    await dewi.signIn(email);
    await dewi.sync();
    await sari.sync();

    expect((await sari.labour(caseId)).observations).toMatchObject([{ recordedBy: authorId }]);
  },
);

describe('if nobody signs in under the new key', () => {
  async function loseKey() {
    await clinic.dewi.services.keystore.clear();
    await clinic.dewi.restart();
  }

  it('erases the synced records beside an unsent reading', async () => {
    const { dewi, caseId } = clinic;
    const { patientName } = (await dewi.labour(caseId)).case;
    await dewi.observe(caseId);

    await loseKey();

    expect(filesOn(dewi)).not.toContain(patientName);
  });

  it('leaves nothing of a case that was wholly sent', async () => {
    await loseKey();

    expect(filesOn(clinic.dewi)).not.toContain(clinic.caseId);
  });

  it('cancels the reminders', async () => {
    const { dewi } = clinic;
    await dewi.session().reminders.plan();
    expect(dewi.services.reminders.pending).not.toEqual([]);

    await loseKey();

    expect(dewi.services.reminders.pending).toEqual([]);
  });
});
