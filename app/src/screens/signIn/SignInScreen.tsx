import { codeRequestSchema, verifyRequestSchema } from '@lahira/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { LanguageChoices } from '@components/LanguageChoices';
import { Button } from '@components/ui/Button';
import { Header, TopHeader } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useAuth } from '@hooks/useAuth';
import { space } from '@theme/metrics';
import { Logo } from './Logo';
import { StepScreen } from './StepScreen';

function EmailStep({ onSent }: { onSent(email: string): void }) {
  const { words } = useLocale();
  const { credentials, wasRemoved, requestCode } = useAuth();
  const form = useRecordForm(codeRequestSchema, credentials);

  return (
    <StepScreen
      form={form}
      header={credentials && <Header title={words.signIn.again} />}
      submitLabel={words.signIn.sendCode}
      onSubmit={({ email }) => requestCode(email).then(() => onSent(email))}>
      <View style={styles.welcome}>
        <Logo />
        <Text variant="title" role="heading">
          Lahira
        </Text>
        <Text color="textSecondary" align="center">
          {words.signIn.tagline}
        </Text>
      </View>
      {wasRemoved && <Notice message={words.errors.member_removed} />}
      <LanguageChoices />
      <TextField
        name="email"
        label={words.signIn.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
      />
      <Text variant="small" color="textSecondary">
        {words.signIn.emailHint}
      </Text>
    </StepScreen>
  );
}

function CodeStep({ email, onOtherEmail }: { email: string; onOtherEmail(): void }) {
  const { signIn: words } = useLocale().words;
  const { signIn, requestCode } = useAuth();
  const { showToast } = useOverlays();
  const form = useRecordForm(verifyRequestSchema, { email });
  const sendAgain = useAction(() => requestCode(email).then(() => showToast(words.codeSent)));

  return (
    <StepScreen
      form={form}
      header={<TopHeader title={words.checkMail} />}
      submitLabel={words.submit}
      onSubmit={({ code }) => signIn(email, code)}>
      <Text color="textSecondary">{words.codeHint(email)}</Text>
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
        <Button size="sm" variant="ghost" label={words.otherEmail} onPress={onOtherEmail} />
      </View>
    </StepScreen>
  );
}

export function SignInScreen() {
  const [email, setEmail] = useState<string>();
  return email ? (
    <CodeStep email={email} onOtherEmail={() => setEmail(undefined)} />
  ) : (
    <EmailStep onSent={setEmail} />
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
});
