import { editableFieldsOf, isReferred, SUMMARY_FIELDS, withoutFields } from '@lahira/domain';
import { minutesAgo } from '@lahira/server/test/writes';
import { syncInTurn, twoPhones } from './twoPhones';

const clinic = twoPhones();
const CALLED_OFF = withoutFields(editableFieldsOf('referral', {}), SUMMARY_FIELDS);

async function fillIn(phone, entity, fields) {
  const before = (await phone.labour(clinic.caseId))[entity];
  await phone.session().save(clinic.caseId, [{ entity, before, fields }]);
}

describe.each([
  ['sari', 'dewi'],
  ['dewi', 'sari'],
])('when %s syncs before %s', (first, second) => {
  async function syncedLabour() {
    await syncInTurn(clinic[first], clinic[second]);
    return clinic[second].labour(clinic.caseId);
  }

  describe("and Dewi took back her own answer without seeing Sari's", () => {
    it('the rupture stays', async () => {
      const rupture = { membranes: 'ruptured', ruptureAt: minutesAgo(5) };
      await fillIn(clinic.sari, 'case', rupture);
      await fillIn(clinic.dewi, 'case', { membranes: 'ruptured', ruptureAt: minutesAgo(9) });
      await fillIn(clinic.dewi, 'case', { membranes: 'intact', ruptureAt: undefined });

      expect((await syncedLabour()).case).toMatchObject(rupture);
    });

    it('the risk that both ticked stays', async () => {
      await fillIn(clinic.sari, 'case', { riskFactors: ['infection'] });
      await fillIn(clinic.dewi, 'case', { riskFactors: ['bleeding', 'infection', 'jaundice'] });
      await fillIn(clinic.dewi, 'case', { riskFactors: ['bleeding'] });

      expect((await syncedLabour()).case.riskFactors).toEqual(['bleeding', 'infection']);
    });

    it('the tear stays', async () => {
      await fillIn(clinic.sari, 'deliveryNotes', { tearDegree: '3' });
      await fillIn(clinic.dewi, 'deliveryNotes', { tearDegree: '1' });
      await fillIn(clinic.dewi, 'deliveryNotes', { tearDegree: '2' });
      await fillIn(clinic.dewi, 'deliveryNotes', { tearDegree: undefined });

      expect((await syncedLabour()).deliveryNotes.tearDegree).toBe('3');
    });

    it('the referral stays', async () => {
      const saris = {
        destination: 'RSUD Kota',
        referralReason: 'Fit',
        suggestedDecidedAt: minutesAgo(5),
      };
      const dewis = {
        destination: 'RS Harapan',
        suggestedReason: 'Fever',
        suggestedDecidedAt: minutesAgo(3),
      };
      await fillIn(clinic.sari, 'referral', saris);
      await fillIn(clinic.dewi, 'referral', dewis);
      await fillIn(clinic.dewi, 'referral', CALLED_OFF);

      expect((await syncedLabour()).referral).toMatchObject(saris);
    });
  });

  describe('and Dewi called off a referral that both had', () => {
    const referral = { destination: 'RSUD Kota', suggestedDecidedAt: minutesAgo(5) };

    beforeEach(async () => {
      await fillIn(clinic.sari, 'referral', referral);
      await syncInTurn(clinic.sari, clinic.dewi);
    });

    it("Sari's later tick keeps the whole referral", async () => {
      await fillIn(clinic.dewi, 'referral', CALLED_OFF);
      await fillIn(clinic.sari, 'referral', { checklist: ['transport'] });

      expect((await syncedLabour()).referral).toMatchObject(referral);
    });

    it("Sari's earlier tick does not keep her referred", async () => {
      await fillIn(clinic.sari, 'referral', { checklist: ['transport'] });
      await fillIn(clinic.dewi, 'referral', CALLED_OFF);

      expect(isReferred(await syncedLabour())).toBe(false);
    });

    it("Sari's haemoglobin is kept", async () => {
      await fillIn(clinic.sari, 'referral', { escort: 'Ayu', haemoglobin: 10 });
      await fillIn(clinic.dewi, 'referral', CALLED_OFF);

      expect((await syncedLabour()).referral.haemoglobin).toBe(10);
    });

    it('the departure that Sari recorded keeps the whole referral', async () => {
      const leftAt = minutesAgo(1);
      await fillIn(clinic.sari, 'referral', { leftAt });
      await fillIn(clinic.dewi, 'referral', CALLED_OFF);

      expect((await syncedLabour()).referral).toMatchObject({ ...referral, leftAt });
    });
  });
});

it('lets her clear an answer once her phone has the merged record', async () => {
  const { sari, dewi, caseId } = clinic;
  await fillIn(sari, 'case', { riskFactors: ['infection'] });
  await fillIn(dewi, 'case', { riskFactors: ['infection'] });
  await syncInTurn(sari, dewi);

  await fillIn(dewi, 'case', { riskFactors: undefined });
  await syncInTurn(dewi, sari);

  expect((await sari.labour(caseId)).case.riskFactors).toBeUndefined();
});
