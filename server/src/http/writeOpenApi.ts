import { writeFile } from 'node:fs/promises';
import { describeApi } from './describeApi';

describeApi().then((api) => writeFile('../docs/openapi.json', `${JSON.stringify(api, null, 2)}\n`));
