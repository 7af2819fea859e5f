import { caseAdmitted, handover, iso, referral } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { PINS, typePin, withColleague, withPractice } from '../../../test/people';
import { renderApp, tap } from '../../../test/renderApp';

const FOR_DEWI = 'A handover waits for Dewi';
const offerTo = (offeredTo) => [
  caseAdmitted('08:00'),
  handover('09:50', 'sari', 'offered', { offeredTo }),
];

/** Sari's phone, which Dewi shares. It starts locked. */
const renderShared = (...entries) => renderApp({ entries, prepare: withColleague });

it('says on the locked screen whom a handover waits for', async () => {
  await renderShared(...offerTo('dewi'));

  expect(await screen.findByText(FOR_DEWI)).toBeOnTheScreen();
});

it("takes her from a colleague's Case List, by her PIN, to the handover", async () => {
  await renderShared(...offerTo('dewi'));
  await typePin(PINS.sari);

  await tap(FOR_DEWI);
  await typePin(PINS.dewi);

  expect(await screen.findByText(/1 woman to accept$/)).toBeOnTheScreen();
  expect(screen.queryByText(FOR_DEWI)).toBeNull();
});

it.each([
  ['is for someone on another phone', offerTo('ayu')],
  ['was withdrawn', [...offerTo('dewi'), handover('09:55', 'sari', 'withdrawn')]],
  ['is of a woman who has left', [...offerTo('dewi'), referral('09:52', { leftAt: iso('09:55') })]],
])('says nothing of a handover that %s', async (_, entries) => {
  await renderShared(...entries);
  await typePin(PINS.sari);
  await screen.findByRole('button', { name: 'New case' });

  expect(screen.queryByText(/^A handover waits/)).toBeNull();
});

it('takes her to a handover that waits at her other workplace', async () => {
  await renderApp({ prepare: withPractice(offerTo('sari-at-practice')) });

  await tap('A handover waits for Sari · PMB Sari');

  expect(await screen.findByText(/1 woman to accept$/)).toBeOnTheScreen();
});
