import { indonesian } from './id';

const { closeCase, endedCase, warnings } = indonesian;

it.each([
  ['its card', warnings.open],
  ['the review before closing', closeCase.openWarnings],
  ['the notice of a late entry', endedCase.lateWarning('Demam')],
])('calls an open warning unanswered, and not untreated, on %s', (_, text) => {
  expect(text).toMatch(/belum ditanggapi/i);
});
