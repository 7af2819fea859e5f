import { codeRequestSchema } from '@lahira/domain';
import type { ReactNode } from 'react';
import { useRecordForm } from '@components/form/useRecordForm';
import { Text } from '@components/ui/Text';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { CodeStep } from './CodeStep';
import { StepScreen } from './StepScreen';

/** Asks for a code, so that holding her unlocked phone opens no other facility of hers. */
export function AddWorkplaceSteps({ email, header }: { email: string; header: ReactNode }) {
  const { people, signIn } = useLocale().words;
  const { awaitedCode, requestCode } = useAuth();
  const form = useRecordForm(codeRequestSchema, { email });

  if (awaitedCode?.email === email) {
    return <CodeStep addsWorkplace {...awaitedCode} header={header} />;
  }
  return (
    <StepScreen
      form={form}
      header={header}
      submitLabel={signIn.sendCode}
      onSubmit={() => requestCode(email)}>
      <Text>{people.addWorkplaceHint}</Text>
      <Text color="textSecondary">{people.confirmEmail(email)}</Text>
    </StepScreen>
  );
}
