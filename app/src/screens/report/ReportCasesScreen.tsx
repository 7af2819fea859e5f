import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { EmptyMessage } from '@components/ui/EmptyMessage';
import { Header } from '@components/ui/Header';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { useReport } from '@hooks/queries/useReport';
import { useLocale } from '@hooks/useLocale';
import type { Routes } from '@navigation/routes';
import { nameOfPatient } from '@text/describeCase';
import { layout } from '@theme/layout';
import { joinParts } from '@utils/joinParts';

export function ReportCasesScreen() {
  const { words, format } = useLocale();
  const { navigate } = useNavigation();
  const { month, tag, label } = useRoute<RouteProp<Routes, 'ReportCases'>>().params;

  return (
    <Screen scrollsItself header={<Header title={label} subtitle={format.month(month)} />}>
      <QueryView query={useReport(month)}>
        {({ caseList }) => (
          <FlatList
            data={caseList.filter(({ countedIn }) => countedIn.includes(tag))}
            ListEmptyComponent={<EmptyMessage icon="report" message={words.report.noCases} />}
            contentContainerStyle={[layout.column, layout.page]}
            renderItem={({ item: { id: caseId, patientName, admittedAt, mrn } }) => (
              <Card style={layout.row}>
                <Touchable onPress={() => navigate('Partograph', { caseId })} style={layout.fill}>
                  <Text variant="strong">{nameOfPatient({ patientName }, words)}</Text>
                  <Text variant="small" color="textSecondary">
                    {joinParts([format.dateTime(admittedAt), mrn])}
                  </Text>
                </Touchable>
                <Button
                  size="sm"
                  variant="soft"
                  label={words.audit.title}
                  aria-label={`${words.audit.title}: ${nameOfPatient({ patientName }, words)}`}
                  onPress={() => navigate('Audit', { caseId })}
                />
              </Card>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
