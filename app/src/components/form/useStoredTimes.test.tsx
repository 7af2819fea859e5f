import { caseAdmitted, iso } from '@lahira/domain/test/labours';
import { screen } from '@testing-library/react-native';
import { atBedside, renderApp, tap, type } from '../../../test/renderApp';
import { moveEntriesFromTenToOne, prepare } from '../../../test/settableClock';

const field = (name) => screen.findByRole('button', { name });

describe('a time that is corrected while its form is open', () => {
  it("shows in the baby's form", async () => {
    await atBedside([], { prepare });
    await tap('Baby born', /^Baby born 10:00/);

    await moveEntriesFromTenToOne();

    expect(await field(/^Time of birth.*13:00/)).toBeVisible();
  });

  it('shows in the delivery notes', async () => {
    await atBedside([], { prepare });
    await tap('Baby born', 'Placenta: Delivered', /^Placenta delivered/);

    await moveEntriesFromTenToOne();

    expect(await field(/^Placenta delivered.*13:00/)).toBeVisible();
  });

  it('shows in the admission form', async () => {
    await renderApp({ prepare });
    await tap('Urgent arrival', 'Not yet delivered', 'Fill in');

    await moveEntriesFromTenToOne();

    expect(await field(/^Admitted at.*13:00/)).toBeVisible();
  });

  it("does not stop the second twin's details from being saved", async () => {
    const app = await renderApp({ entries: [caseAdmitted('08:00', { fetusCount: 2 })], prepare });
    await tap(/^SA/, 'Baby 1 born', 'Baby 2 born', 'Baby 2 born', /^Baby 2 born 10:00/);
    await type({ Weight: '2550' });
    await moveEntriesFromTenToOne();

    await tap('Save');

    expect((await app.stored()).births).toContainEqual(
      expect.objectContaining({ fetus: 2, birthAt: iso('13:00'), weightGrams: 2550 }),
    );
  });

  it('gives way to a time that she has picked', async () => {
    const app = await atBedside([], { prepare });
    await tap('Baby born', /^Baby born 10:00/, /^Time of birth/);
    await app.pick('09:30');

    await moveEntriesFromTenToOne();

    expect(await field(/^Time of birth.*09:30/)).toBeVisible();
  });

  it('does not count as an unsaved change', async () => {
    await atBedside([], { prepare });
    await tap('Baby born', /^Baby born 10:00/);
    await moveEntriesFromTenToOne();
    await field(/^Time of birth.*13:00/);

    await tap('Back');

    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });
});
