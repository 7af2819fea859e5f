import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import { CASE_ID, changed, closing, referral } from '../../test/labours';
import { referenceTo } from './resources';

it('says why the mother was referred', () => {
  const bundle = bundleOf(referral('09:00', { referralReason: 'Partus macet' }));

  expect(resourcesIn(bundle, 'Condition')).toMatchObject([
    {
      category: [{ text: 'Reason for referral' }],
      code: { text: 'Partus macet' },
      subject: referenceTo(CASE_ID),
    },
  ]);
});

it('gives a coded diagnosis under ICD-10', () => {
  const bundle = bundleOf(referral('10:00', { icdCode: 'O15.1', icdTitle: 'Eclampsia in labour' }));

  expect(resourcesIn(bundle, 'Condition')).toMatchObject([
    { code: { coding: [{ system: 'http://hl7.org/fhir/sid/icd-10', code: 'O15.1' }] } },
  ]);
});

it('gives a final diagnosis that has no code in her own words', () => {
  const bundle = bundleOf(changed(closing('12:00'), { diagnosisText: 'Partus normal' }));

  expect(resourcesIn(bundle, 'Condition')).toMatchObject([{ code: { text: 'Partus normal' } }]);
});
