import { codeRequestSchema } from '@lahira/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@components/form/TextField';
import { useRecordForm } from '@components/form/useRecordForm';
import { LanguageChoices } from '@components/LanguageChoices';
import { Button } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { useSubmit } from '@hooks/useSubmit';
import { space } from '@theme/metrics';
import { CodeStep } from './CodeStep';
import { Logo } from './Logo';
import { StepScreen } from './StepScreen';

interface Props {
  email?: string;
  header?: ReactNode;
}

/** Why nobody is signed in, and what is still on the phone. */
function SignedOutNotices() {
  const { words } = useLocale();
  const { membershipEnd, otherWorkplaces } = useAuth();
  return (
    <>
      {membershipEnd === 'removed' && <Notice message={words.errors.member_removed} />}
      {membershipEnd === 'left' && <Notice message={words.signOut.left} />}
      {otherWorkplaces.length > 0 && <Notice icon="sync" message={words.signOut.leftovers} />}
    </>
  );
}

function EmailStep({ email: knownEmail, header }: Props) {
  const { words } = useLocale();
  const { credentials, requestCode, awaitCode } = useAuth();
  const form = useRecordForm(codeRequestSchema, { email: knownEmail });
  const enterCode = useSubmit(form, ({ email }) => awaitCode(email));

  return (
    <StepScreen
      form={form}
      header={header}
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
      {!credentials && <SignedOutNotices />}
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

export function SignInSteps({ email, header }: Props) {
  const { awaitedCode } = useAuth();
  return awaitedCode ? (
    <CodeStep {...awaitedCode} header={header} />
  ) : (
    <EmailStep email={email} header={header} />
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
