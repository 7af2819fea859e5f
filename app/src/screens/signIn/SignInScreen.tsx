import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Header } from '@components/ui/Header';
import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { SignInSteps } from './SignInSteps';

/** Also for signing in again after a lapse. It then closes once she has a new session. */
export function SignInScreen() {
  const { words } = useLocale();
  const { goBack } = useNavigation();
  const { credentials } = useAuth();
  const [lapsed] = useState(credentials);
  const isRenewed = lapsed !== undefined && credentials !== lapsed;

  useEffect(() => {
    if (isRenewed) {
      goBack();
    }
  }, [isRenewed, goBack]);

  return (
    <SignInSteps email={lapsed?.email} header={lapsed && <Header title={words.signIn.again} />} />
  );
}
