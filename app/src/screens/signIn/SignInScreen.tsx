import { codeRequestSchema, verifyRequestSchema } from '@lahira/domain';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { LanguageChoices } from '@components/LanguageChoices';
import { Button } from '@components/ui/Button';
import { Header, TopHeader } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useAction } from '@hooks/useAction';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useOverlays } from '@hooks/useOverlays';
import { useSubmit } from '@hooks/useSubmit';
import type { AwaitedCode } from '@session/awaitedCode';
import { space } from '@theme/metrics';
import { Logo } from './Logo';
import { StepScreen } from './StepScreen';

function EmailStep() {
  const { words } = useLocale();
  const { credentials, membershipEnd, otherWorkplaces, requestCode, awaitCode } = useAuth();
  const form = useRecordForm(codeRequestSchema, credentials);
  const enterCode = useSubmit(form, ({ email }) => awaitCode(email));

  return (
    <StepScreen
      form={form}
      header={credentials && <Header title={words.signIn.again} />}
      submitLabel={words.signIn.sendCode}
      onSubmit={({ email }) => requestCode(email)}>
      <View style={styles.welcome}>
        <Logo />
        <Text variant="title" role="heading">
          Lahira
        </Text>
        <Text color="textSecondary" align="center">
          {words.signIn.tagline}
        </Text>
      </View>
      {membershipEnd === 'removed' && <Notice message={words.errors.member_removed} />}
      {membershipEnd === 'left' && <Notice message={words.signOut.left} />}
      {otherWorkplaces.length > 0 && <Notice icon="sync" message={words.signOut.leftovers} />}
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
      <Button size="sm" variant="ghost" label={words.signIn.haveCode} onPress={enterCode.run} />
    </StepScreen>
  );
}

function CodeStep({ email, isSent }: AwaitedCode) {
  const { signIn: words } = useLocale().words;
  const { signIn, requestCode, stopAwaitingCode } = useAuth();
  const changeEmail = useAction(stopAwaitingCode);
  const { showToast } = useOverlays();
  const form = useRecordForm(verifyRequestSchema, { email });
  const sendAgain = useAction(() => requestCode(email).then(() => showToast(words.codeSent)));

  return (
    <StepScreen
      form={form}
      header={<TopHeader title={words.checkMail} />}
      submitLabel={words.submit}
      onSubmit={({ code }) => signIn(email, code)}>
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

export function SignInScreen() {
  const { awaitedCode } = useAuth();
  return awaitedCode ? <CodeStep {...awaitedCode} /> : <EmailStep />;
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
