import { verifyRequestSchema } from '@lahira/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { Button } from '@components/ui/Button';
import { TopHeader } from '@components/ui/Header';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import type { AwaitedCode } from '@session/awaitedCode';
import { StepScreen } from './StepScreen';

interface Props extends AwaitedCode {
  header?: ReactNode;
  addsWorkplace?: boolean;
}

export function CodeStep({ email, isSent, header, addsWorkplace }: Props) {
  const { signIn: words } = useLocale().words;
  const { signIn, requestCode, stopAwaitingCode } = useAuth();
  const changeEmail = useAction(stopAwaitingCode);
  const { showToast } = useOverlays();
  const form = useRecordForm(verifyRequestSchema, { email });
  const sendAgain = useAction(() => requestCode(email).then(() => showToast(words.codeSent)));

  return (
    <StepScreen
      form={form}
      header={header ?? <TopHeader title={words.checkMail} />}
      submitLabel={words.submit}
      onSubmit={({ code }) => signIn(email, code, { addsWorkplace })}>
      <Text color="textSecondary">
        {isSent ? words.codeHint(email) : words.unconfirmedHint(email)}
      </Text>
      <TextField
        autoFocus
        name="code"
        label={words.code}
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <View>
        <Button
          size="sm"
          variant="ghost"
          label={words.sendAgain}
          loading={sendAgain.isRunning}
          onPress={sendAgain.run}
        />
        <Button size="sm" variant="ghost" label={words.otherEmail} onPress={changeEmail.run} />
      </View>
    </StepScreen>
  );
}
