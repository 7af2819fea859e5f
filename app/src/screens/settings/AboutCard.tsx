import { ProblemReportButton } from '@components/ProblemReportButton';
import { Card } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { Text } from '@components/ui/Text';
import { useLocale } from '@hooks/useLocale';
import { APP_VERSION } from '@utils/appVersion';

export function AboutCard() {
  const { about: words } = useLocale().words;
  return (
    <Card>
      <ListRow icon="notice" title={words.title} detail={words.version(APP_VERSION)} />
      <Text variant="small" color="textSecondary">
        {words.reportHint}
      </Text>
      <ProblemReportButton />
    </Card>
  );
}
