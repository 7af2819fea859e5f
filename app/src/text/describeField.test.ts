import { ENGLISH } from '../../test/documentDataOf';
import { labelOfField } from './describeField';

const { words } = ENGLISH;

it("gives a stage's result the label that all stages share", () => {
  expect(labelOfField('stage2Result', words)).toBe(words.fields.result);
});

it.each(['motherResult', 'babyResult'])("gives a referral's %s its own label", (name) => {
  expect(labelOfField(name, words)).toBe(words.fields[name]);
});
