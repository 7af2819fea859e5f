import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Header } from '@components/ui/Header';
import { Loaded } from '@components/ui/Loaded';
import { Placard } from '@components/ui/Placard';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { Touch } from '@components/ui/Touch';
import { useReport } from '@hooks/queries/useReport';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@i18n/joinParts';
import type { Routes } from '@navigation/routes';
import { layout } from '@theme/layout';

export function ReportCasesScreen() {
  const { words, format } = useLocale();
  const { navigate } = useNavigation();
  const { month, tag, label } = useRoute<RouteProp<Routes, 'ReportCases'>>().params;

  return (
    <Screen scrollsItself header={<Header title={label} subtitle={format.month(month)} />}>
      <Loaded query={useReport(month)}>
        {({ caseList }) => (
          <FlatList
            data={caseList.filter(({ countedIn }) => countedIn.includes(tag))}
            ListEmptyComponent={<Placard icon="report" message={words.report.noCases} />}
            contentContainerStyle={[layout.column, layout.page]}
            renderItem={({ item: { id: caseId, patientName, admittedAt, mrn } }) => (
              <Card style={layout.row}>
                <Touch onPress={() => navigate('Partograph', { caseId })} style={layout.fill}>
                  <Text variant="strong">{patientName}</Text>
                  <Text variant="small" color="textSoft">
                    {joinParts([format.dateTime(admittedAt), mrn])}
                  </Text>
                </Touch>
                <Button
                  isSmall
                  tone="calm"
                  label={words.audit.title}
                  aria-label={`${words.audit.title}: ${patientName}`}
                  onPress={() => navigate('Audit', { caseId })}
                />
              </Card>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
