import { TEXT_LIMITS } from '@lahira/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '@components/ui/FieldFrame';
import { IconButton } from '@components/ui/IconButton';
import { Input } from '@components/ui/Input';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useDiagnoses } from '@hooks/queries/useDiagnoses';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@utils/joinParts';

const MAX_SHOWN = 8;

/** What she types is kept as the diagnosis, unless she picks a code for it. */
export function DiagnosisField({ path = '' }: { path?: string }) {
  const { words, language } = useLocale();
  const { field: icdCode } = useController({ name: `${path}icdCode` });
  const { field: icdTitle } = useController({ name: `${path}icdTitle` });
  const { field: typed } = useController({ name: `${path}diagnosisText` });
  const query: string = typed.value;
  const found = useDiagnoses(query);

  function choose(code: string, title: string): void {
    icdCode.onChange(code);
    icdTitle.onChange(title);
    typed.onChange('');
  }

  if (icdCode.value) {
    const clear = (
      <IconButton
        icon="close"
        label={words.common.clear(words.fields.icdTitle)}
        onPress={() => choose('', '')}
      />
    );
    return (
      <FieldFrame label={words.fields.icdTitle}>
        <ListRow
          title={icdTitle.value}
          detail={joinParts([icdCode.value, query])}
          trailing={clear}
        />
      </FieldFrame>
    );
  }
  return (
    <View>
      <Input
        icon="search"
        label={words.referral.searchDiagnosis}
        value={query}
        onChangeText={typed.onChange}
        maxLength={TEXT_LIMITS.line}
        autoCapitalize="none"
      />
      {found.slice(0, MAX_SHOWN).map(({ code, title: english, titleId }) => {
        const title = language === 'id' ? titleId : english;
        return (
          <ListRow key={code} title={title} detail={code} onPress={() => choose(code, title)} />
        );
      })}
      {found.length > MAX_SHOWN && (
        <Text variant="small" color="textSecondary">
          {words.referral.moreDiagnoses}
        </Text>
      )}
      {found.length === 0 && query.trim() !== '' && (
        <Text variant="small" color="textSecondary">
          {words.referral.noDiagnosis}
        </Text>
      )}
    </View>
  );
}
