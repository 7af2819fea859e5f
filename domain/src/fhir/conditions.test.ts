import { bundleOf, resourcesIn } from '../../test/fhirBundles';
import { CASE_ID, referral } from '../../test/labours';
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
