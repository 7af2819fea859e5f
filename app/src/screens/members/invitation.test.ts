import { joinFacilityRequestSchema } from '@lahira/domain';
import { ENGLISH, INDONESIAN } from '../../../test/documentDataOf';

const codeIn = (joinCode) => joinFacilityRequestSchema.parse({ name: 'Dewi', joinCode }).joinCode;

describe.each([
  ['English', ENGLISH],
  ['Indonesian', INDONESIAN],
])('the %s invitation', (_, { words }) => {
  const invitation = words.members.invitation('Klinik MELATI', 'ACD347');

  it('works as the join code', () => {
    expect(codeIn(invitation)).toBe('ACD347');
  });

  it('works when it is copied from a chat with other text', () => {
    expect(codeIn(`[08/01 09.15] Bu Sari: ${invitation}. Terima kasih`)).toBe('ACD347');
  });
});
