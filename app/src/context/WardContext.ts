import type { Ward } from '@session/openWard';
import { requiredContext } from './requiredContext';

export const [WardContext, useWard] = requiredContext<Ward>('A ward');
