import { v5 as uuidFromName } from 'uuid';
import { compact } from '../compact';

/** A FHIR R4 resource. An element that is undefined is left out of its JSON. */
export interface Resource {
  resourceType: string;
  id: string;
  note?: { text: string }[];
  [element: string]: unknown;
}

export interface Concept {
  text: string;
  coding?: { system: string; code: string }[];
}

const RESOURCE_NAMESPACE = '0c9a5e52-3f0b-4d67-b1c4-8e27d6a9f351';

/** For a resource that has no record of its own. It is the same at every export. */
export function derivedId(recordId: string, part: string): string {
  return uuidFromName(`${recordId}/${part}`, RESOURCE_NAMESPACE);
}

export function urnOf(id: string): string {
  return `urn:uuid:${id}`;
}

export function referenceTo(id: string): { reference: string } {
  return { reference: urnOf(id) };
}

/** The mother's Patient has the case's id, and a baby's has its birth's. */
export function encounterIdOf(patientId: string): string {
  return derivedId(patientId, 'encounter');
}

export function loinc(code: string, text: string): Concept {
  return { text, coding: [{ system: 'http://loinc.org', code }] };
}

export function snomed(code: string, text: string): Concept {
  return { text, coding: [{ system: 'http://snomed.info/sct', code }] };
}

/** `unit` is a UCUM code. */
export function quantity(value: number, unit: string) {
  return { value, unit, system: 'http://unitsofmeasure.org', code: unit };
}

/** FHIR allows no empty list. */
export function listOf<Item>(...items: (Item | undefined)[]): Item[] | undefined {
  const given = compact(items);
  return given.length > 0 ? given : undefined;
}
