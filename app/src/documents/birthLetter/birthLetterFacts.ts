import {
  babiesOf,
  localDay,
  notedPlaceOf,
  whereBorn,
  type Birth,
  type Labour,
} from '@lahira/domain';
import { describeAddress } from '@text/describeCase';
import { describeFieldValue } from '@text/describeField';
import type { DocumentData } from '../documentData';
import { fact, type FactSection } from '../html/blocks';

/** A baby who has since died was still born alive, and gets a letter. */
export function liveBirthsOf(labour: Labour): Birth[] {
  return babiesOf(labour).filter(({ liveBirth }) => liveBirth);
}

/** Where the notes do not say, it is the facility, unless the birth may have been before or after her stay. */
function placeOf(birth: Birth, { labour, facility, locale }: DocumentData) {
  const noted = notedPlaceOf(birth, labour);
  const notesOtherTwin = noted !== labour.deliveryNotes?.place;
  const placeAddress = notesOtherTwin ? undefined : labour.deliveryNotes?.placeAddress;
  const wasHere = whereBorn(birth, labour) === 'here';
  const place = noted ?? (wasHere ? 'facility' : undefined);
  if (place === 'facility') {
    return { name: facility.name, address: placeAddress ?? facility.address };
  }
  const homeAddress = place === 'home' ? describeAddress(labour.case) : undefined;
  return { name: describeFieldValue(place, locale), address: placeAddress ?? homeAddress };
}

/** In the order of the letter in the Buku KIA. What is not recorded has an empty value. */
export function birthLetterFacts(birth: Birth, documentData: DocumentData): FactSection[] {
  const { labour, locale } = documentData;
  const { words, format, timeZone } = locale;
  const { fields, units, birthLetter } = words;
  const mother = labour.case;
  const { fetusCount = 1 } = mother;
  const weekday = new Date(localDay(Date.parse(birth.birthAt), timeZone)).getUTCDay();
  const place = placeOf(birth, documentData);
  const measure = (value: number | undefined, unit: string) =>
    value === undefined ? '' : `${format.number(value)} ${unit}`;

  const baby = [
    fact(birthLetter.day, birthLetter.weekdays[weekday]),
    fact(fields.birthAt, format.dateTimeWithZone(birth.birthAt)),
    fact(
      fields.babySex,
      birth.babySex === 'unknown' ? '' : describeFieldValue(birth.babySex, locale),
    ),
    fact(
      birthLetter.kind,
      fetusCount > 1 ? birthLetter.multiple(birth.fetus, fetusCount) : birthLetter.single,
    ),
    fact(fields.childNumber, describeFieldValue(birth.childNumber, locale)),
    fact(fields.gestationWeeks, measure(mother.gestationWeeks, units.weeks)),
    fact(fields.weightGrams, measure(birth.weightGrams, 'g')),
    fact(fields.lengthCm, measure(birth.lengthCm, 'cm')),
    fact(fields.headCm, measure(birth.headCm, 'cm')),
    fact(fields.place, place.name),
    fact(fields.placeAddress, place.address),
    fact(fields.babyName, birth.babyName),
  ];
  const parents = [
    fact(birthLetter.motherName, mother.patientName),
    fact(fields.age, measure(mother.age, units.years)),
    fact(fields.nik, mother.nik),
    fact(fields.fatherName, mother.fatherName),
    fact(fields.fatherNik, mother.fatherNik),
    fact(fields.fatherOccupation, mother.fatherOccupation),
    fact(fields.address, mother.address),
    fact(fields.village, mother.village),
    fact(fields.district, mother.district),
    fact(fields.regency, mother.regency),
  ];
  return [
    { title: '', facts: baby },
    { title: birthLetter.parents, facts: parents },
  ];
}
