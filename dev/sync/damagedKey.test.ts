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
