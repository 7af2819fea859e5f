import { birth, byDewi, changed, closing, iso, referral } from '@lahira/domain/test/labours';
import { timedAccountHtml } from '@documents/timedAccount/timedAccountHtml';
import { PAPER_SIZES } from '@services/paperSizes';
import { documentDataOf } from '../../../test/documentDataOf';
import { offlineLines } from './auditLines';
import { knownWritesIn } from './knownWritesIn';

const sent = referral('09:30', { leftAt: iso('10:15'), destination: 'RSUD' });
const died = changed(closing('12:00'), {
  motherCondition: 'died',
  diedAt: iso('10:40'),
  deathCause: 'Atony',
});

const logged = ({ entity, record }, userId, clock, fields, state = 'synced') => ({
  entity,
  id: record.id,
  userId,
  editedAt: iso(clock),
  fields,
  state,
});

/** The last cell of the account's row with this text. With no log, it is the phone's copy. */
function recorderOf(text, entries, { log = undefined, queuedWrites = [] } = {}) {
  const data = { ...documentDataOf(...entries), nameOf: (userId) => userId };
  const labour = { ...data.labour, queuedWrites };
  const writes = knownWritesIn(log ?? offlineLines(labour), labour);
  const html = timedAccountHtml({ changes: [], writes, isPhoneCopy: !log }, data, PAPER_SIZES.A4);
  return html.match(new RegExp(`<td[^>]*>[^<]*${text}[^<]*</td><td[^>]*>([^<]*)`))[1];
}

describe("with the server's log", () => {
  const log = [
    logged(sent, 'sari', '09:31', { suggestedDecidedAt: iso('09:30') }),
    logged(sent, 'ayu', '10:15', { leftAt: iso('10:15') }, 'denied'),
    logged(sent, 'dewi', '10:16', { leftAt: iso('10:15') }),
    logged(sent, 'ayu', '10:20', { destination: 'RSUD' }),
  ];

  it('names who recorded the decision to refer', () => {
    expect(recorderOf('Referral decided', [sent], { log })).toBe('sari');
  });

  it('names who recorded the departure, whoever else wrote on the referral', () => {
    expect(recorderOf('RSUD', [sent], { log })).toBe('dewi');
  });

  it("names who recorded a baby's death, and not who recorded the birth", () => {
    const baby = birth('09:00', { diedAt: iso('09:40') });
    const writes = [
      logged(baby, 'sari', '09:00', { birthAt: iso('09:00') }),
      logged(baby, 'dewi', '09:45', { diedAt: iso('09:40') }),
    ];

    expect(recorderOf('Baby died', [baby], { log: writes })).toBe('dewi');
  });
});

describe('a death that was first held back', () => {
  const baby = birth('09:00', { diedAt: iso('09:40') });
  const sentAgain = logged(baby, 'dewi', '11:00', { diedAt: iso('09:40') });

  it.each(['conflict', 'denied'])('was entered when she first saved it (%s)', (state) => {
    const log = [logged(baby, 'dewi', '10:00', { diedAt: iso('09:40') }, state), sentAgain];

    expect(recorderOf('Baby died', [baby], { log })).toBe('dewi · entered 10:00');
  });

  it('was entered anew if she then gave another time', () => {
    const log = [logged(baby, 'dewi', '10:00', { diedAt: iso('09:30') }, 'conflict'), sentAgain];

    expect(recorderOf('Baby died', [baby], { log })).toBe('dewi · entered 11:00');
  });
});

describe("from the phone's copy", () => {
  it("says who recorded the mother's death, and when", () => {
    expect(recorderOf('Mother died', [byDewi(died)])).toBe('dewi · entered 12:00');
  });

  it('names nobody for a record that was changed, since anyone may have set the time', () => {
    expect(recorderOf('RSUD', [changed(sent, { updatedBy: 'ayu' })])).toBe('');
  });

  it('names the author of a write that is not sent yet', () => {
    const write = logged(sent, undefined, '10:16', { leftAt: iso('10:15') });
    const queued = { write, copy: sent.record, authorId: 'dewi', state: 'pending' };

    expect(recorderOf('RSUD', [sent], { queuedWrites: [queued] })).toBe('dewi');
  });
});
