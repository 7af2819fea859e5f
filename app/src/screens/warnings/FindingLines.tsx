import type { Case, Finding, Warning } from '@lahira/domain';
import { View } from 'react-native';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import {
  describeFindings,
  mainFindingsOf,
  namesEachFinding,
  summaryOfWarning,
} from '@text/describeWarning';

interface Line {
  finding: Finding;
  label?: 'first' | 'worst' | 'latest';
}

/** A run of readings is told by its first, its main ones and its latest. Other findings are all listed. */
function linesOf(warning: Warning): Line[] {
  const { ruleCode, findings, first, worst, latest } = warning;
  if (ruleCode === 'haemorrhage') {
    const isShockSign = latest.type === 'bp' || latest.type === 'pulse';
    return isShockSign ? [{ finding: latest }] : [];
  }
  if (ruleCode === 'admission_risk') {
    return [];
  }
  if (
    namesEachFinding(warning) ||
    ruleCode === 'apgar_low' ||
    ruleCode === 'baby_small' ||
    first.id === latest.id
  ) {
    return findings.map((finding) => ({ finding }));
  }
  const between = mainFindingsOf(warning)
    .filter(({ id }) => id !== first.id && id !== latest.id)
    .map((finding): Line => ({ finding, label: finding === worst ? 'worst' : undefined }));
  return [{ finding: first, label: 'first' }, ...between, { finding: latest, label: 'latest' }];
}

export function FindingLines({ warning, caseRecord }: { warning: Warning; caseRecord: Case }) {
  const locale = useLocale();
  const now = useNow();
  const { ruleCode } = warning;
  return (
    <View>
      {(ruleCode === 'haemorrhage' || ruleCode === 'admission_risk') && (
        <Text variant="label">{summaryOfWarning(warning, caseRecord, now, locale)}</Text>
      )}
      {linesOf(warning).map(({ finding, label }, index) => (
        <Text key={index} variant="small">
          {label !== undefined && `${locale.words.warnings[label]}: `}
          <Text variant="label">{describeFindings([finding], caseRecord, now, locale)}</Text>
          {finding.type !== 'waiting' && ` · ${locale.format.moment(finding.at, now)}`}
        </Text>
      ))}
    </View>
  );
}
