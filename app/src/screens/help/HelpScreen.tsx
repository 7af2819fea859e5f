import { REMINDER_DELAY } from '@lahira/domain';
import { Button } from '@components/ui/Button';
import { FoldingSection } from '@components/ui/FoldingSection';
import { Header } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { SectionHeading } from '@components/ui/SectionHeading';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { usePractice } from '@hooks/usePractice';
import { describeIntervals } from './describeIntervals';
import { describeLimits } from './describeLimits';
import { Legend } from './Legend';
import { Topics } from './Topics';

export function HelpScreen() {
  const locale = useLocale();
  const { help, howTo, intervals, practice } = locale.words;
  const { ward, enter } = usePractice();
  const entering = useAction(enter);

  return (
    <Screen
      header={<Header title={help.title} />}
      footer={
        !ward && (
          <Button
            grow
            icon="practice"
            label={practice.open}
            loading={entering.isRunning}
            onPress={entering.run}
          />
        )
      }>
      <Notice variant="soft" icon="practice" message={practice.about} />

      <SectionHeading title={help.lookUp} />
      <FoldingSection title={help.legend}>
        <Legend />
      </FoldingSection>
      <FoldingSection title={help.limits}>
        <Text variant="small">{help.judgement}</Text>
        <Topics topics={describeLimits(locale)} />
      </FoldingSection>
      <FoldingSection title={help.intervals}>
        <Text variant="small">{intervals.rule(locale.format.duration(REMINDER_DELAY))}</Text>
        <Topics topics={describeIntervals(locale)} />
      </FoldingSection>

      <SectionHeading title={help.howTo} />
      {Object.values(howTo).map(({ title, steps }) => (
        <FoldingSection key={title} title={title}>
          {steps.map((step) => (
            <Text key={step}>{step}</Text>
          ))}
        </FoldingSection>
      ))}
    </Screen>
  );
}
