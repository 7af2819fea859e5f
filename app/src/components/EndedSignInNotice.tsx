import { useAuth } from '@hooks/useAuth';
import { useLocale } from '@hooks/useLocale';
import { Notice } from './ui/Notice';

/** Says why someone's sign-in has gone from a phone that is still in use. */
export function EndedSignInNotice() {
  const { people, common } = useLocale().words;
  const { endedSignIn, dismissEndedSignIn } = useAuth();
  if (!endedSignIn) {
    return null;
  }
  return (
    <Notice
      message={people.noLongerMember(endedSignIn.user.name, endedSignIn.facility.name)}
      action={{ label: common.close, onPress: dismissEndedSignIn }}
    />
  );
}
