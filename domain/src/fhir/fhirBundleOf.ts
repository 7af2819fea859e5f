import type { Facility, Member } from '../contract/facility';
import { withoutDeleted, type Labour } from '../labour/labour';
import { possibleDuplicatesIn, type PossibleDuplicate } from '../labour/possibleDuplicates';
import { timelineOf } from '../labour/timeline';
import { toIso } from '../time';
import { conditionsOf } from './conditions';
import { medicationsOf } from './medications';
import { observationsOf } from './observations';
import { patientsOf } from './patients';
import { urnOf, type Resource } from './resources';

export const FHIR_MEDIA_TYPE = 'application/fhir+json';

interface FhirSource {
  labour: Labour;
  facility: Pick<Facility, 'id' | 'name' | 'timeZone'>;
  findMember(userId: string): Pick<Member, 'name'> | undefined;
  now: number;
}

function practitionersOf({ labour, findMember }: FhirSource): Resource[] {
  const entries = withoutDeleted([...labour.observations, ...labour.medications]);
  return [...new Set(entries.map(({ recordedBy }) => recordedBy))].map((id) => {
    const member = findMember(id);
    return { resourceType: 'Practitioner', id, name: member ? [{ text: member.name }] : undefined };
  });
}

/** Both entries are in the file until someone says whether they were one. */
function withDuplicateNotes(resource: Resource, duplicates: PossibleDuplicate[]): Resource {
  const doubts = duplicates
    .filter(({ extra }) => extra.record.id === resource.id)
    .map(({ kept }) => ({ text: `May be a second record of ${urnOf(kept.record.id)}` }));
  const { note = [] } = resource;
  return doubts.length > 0 ? { ...resource, note: [...note, ...doubts] } : resource;
}

/** One case as a FHIR R4 Bundle, in which every reference is to another of its entries. */
export function fhirBundleOf(source: FhirSource) {
  const { labour, facility, now } = source;
  const timeline = timelineOf(labour);
  const duplicates = possibleDuplicatesIn(labour);
  const resources: Resource[] = [
    { resourceType: 'Organization', id: facility.id, name: facility.name },
    ...practitionersOf(source),
    ...patientsOf(labour, facility),
    ...observationsOf(labour, timeline),
    ...medicationsOf(labour, timeline),
    ...conditionsOf(labour),
  ];
  return {
    resourceType: 'Bundle' as const,
    type: 'collection',
    timestamp: toIso(now),
    entry: resources.map((resource) => ({
      fullUrl: urnOf(resource.id),
      resource: withDuplicateNotes(resource, duplicates),
    })),
  };
}
