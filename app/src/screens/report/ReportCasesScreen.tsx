import { isQualityFigure, type ReportCase } from '@lahira/domain';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { CardList } from '@components/ui/CardList';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useFetchMissingCase, useReportCases } from '@hooks/queries/useReport';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import type { CaseRoute, Routes } from '@navigation/routes';
import { nameOfPatient } from '@text/describeCase';
import { describeFigure } from '@text/describeReport';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';

function CountedCase({ listed, tag }: { listed: ReportCase; tag: string }) {
  const locale = useLocale();
  const { words, format } = locale;
  const navigation = useNavigation();
  const fetchMissingCase = useFetchMissingCase();
  const name = nameOfPatient(listed, words);
  const figure =
    isQualityFigure(tag) && listed.figure ? describeFigure(tag, listed.figure, locale) : undefined;

  const open = useAction(async (route: CaseRoute) => {
    await fetchMissingCase(listed.id);
    // On a weak signal she may have gone elsewhere by now.
    if (navigation.isFocused()) {
      navigation.navigate(route, { caseId: listed.id });
    }
  });

  return (
    <Card style={layout.row}>
      <Touchable onPress={() => open.run('Partograph')} style={layout.fill}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="textSecondary">
          {joinParts([format.dateTime(listed.countedAt), listed.mrn])}
        </Text>
        {figure && (
          <Text variant="small">
            <Text variant="label">{figure.value}</Text> · {figure.detail}
          </Text>
        )}
      </Touchable>
      {open.isRunning && <ActivityIndicator aria-label={words.common.loading} />}
      <Button
        size="sm"
        variant="soft"
        label={words.audit.title}
        aria-label={`${words.audit.title}: ${name}`}
        onPress={() => open.run('Audit')}
      />
    </Card>
  );
}

export function ReportCasesScreen() {
  const { words, format } = useLocale();
  const { selection, title, scope } = useRoute<RouteProp<Routes, 'ReportCases'>>().params;
  const query = useReportCases(selection);

  return (
    <Screen
      scrollsItself
      header={
        <Header
          title={title}
          titleLines={2}
          subtitle={joinParts([format.month(selection.month), scope])}
        />
      }>
      <QueryView query={query}>
        {(cases) => (
          <CardList
            data={cases}
            renderItem={({ item }) => <CountedCase listed={item} tag={selection.tag} />}
            ListEmptyComponent={<EmptyMessage icon="report" message={words.report.noCases} />}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          />
        )}
      </QueryView>
    </Screen>
  );
}
