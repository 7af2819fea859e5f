import { useNavigation } from '@react-navigation/native';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import type { LabourProps } from '@components/WithLabour';
import { useLocale } from '@hooks/useLocale';
import { useReopen } from '../reopen/useReopen';

/** Leads to her identity, which a closed case can change only by being reopened. */
export function IdentityCard({ labour }: LabourProps) {
  const { identity, denials } = useLocale().words;
  const { navigate } = useNavigation();
  const reopen = useReopen(labour);
  const row = labour.outcome
    ? { detail: reopen ? identity.reopenFirst : denials.too_late_to_reopen, onPress: reopen }
    : { detail: identity.hint, onPress: () => navigate('Identity', { caseId: labour.case.id }) };

  return (
    <Card isList>
      <ListRow icon="edit" title={identity.title} {...row} />
    </Card>
  );
}
