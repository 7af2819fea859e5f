import { createHash } from 'node:crypto';
import { PAGINATE, PAGINATE_HASH } from './paginate';

it('names the script by its own hash', () => {
  expect(PAGINATE_HASH).toBe(`sha256-${createHash('sha256').update(PAGINATE).digest('base64')}`);
});
