import { fhirBundleOf } from '../src';
import { at, labourWith } from './labours';

export function bundleOf(...entries) {
  const bundle = fhirBundleOf({
    labour: labourWith(...entries),
    facility: { id: 'melati', name: 'Puskesmas Melati', timeZone: 'Asia/Jakarta' },
    findMember: () => ({ name: 'Sari' }),
    now: at('23:00'),
  });
  return JSON.parse(JSON.stringify(bundle));
}

export function resourcesIn({ entry }, type) {
  return entry.map(({ resource }) => resource).filter(({ resourceType }) => resourceType === type);
}
