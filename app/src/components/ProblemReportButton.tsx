import { Platform } from 'react-native';
import { problemReport } from '@errors/problemReport';
import { useAction } from '@hooks/useAction';
import { useErrorLog } from '@hooks/useErrorLog';
import { useLocale } from '@hooks/useLocale';
import { useServices } from '@hooks/useServices';
import { useShare } from '@hooks/useShare';
import { Button } from './ui/Button';

export function ProblemReportButton() {
  const { about: words } = useLocale().words;
  const { apiUrl, clock } = useServices();
  const errorLog = useErrorLog();
  const share = useShare();

  const shareReport = useAction(async () => {
    const system = `${Platform.OS} ${Platform.Version}`;
    await share.text(
      problemReport(await errorLog.read(), { system, apiUrl, now: clock.phoneTime() }),
    );
  });
  return (
    <Button
      size="sm"
      variant="soft"
      icon="share"
      label={words.shareReport}
      loading={shareReport.isRunning}
      onPress={shareReport.run}
    />
  );
}
