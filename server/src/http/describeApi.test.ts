import published from '../../../docs/openapi.json';
import { describeApi } from './describeApi';

it('matches docs/openapi.json, which `npm run openapi -w server` writes', async () => {
  expect(await describeApi()).toEqual(published);
});
