import { RULE_CODES } from '@lahira/domain';
import type { Locale } from '@i18n/locale';
import type { Topic } from './Topics';

/** Every warning rule, the gravest first, in the sentences that a warning's card uses. */
export function describeLimits({ words, format }: Locale): Topic[] {
  const limits = words.limits(format);
  return RULE_CODES.map((code) => {
    const { opens, urgent } = limits[code];
    const lines = [`${words.warnings.limit}: ${opens}`];
    if (urgent) {
      lines.push(`${words.warnings.urgent}: ${urgent}`);
    }
    return { title: words.rules[code], lines };
  });
}
