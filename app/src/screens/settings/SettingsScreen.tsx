import { useNavigation } from '@react-navigation/native';
import { LanguageChoices } from '@components/LanguageChoices';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { TopHeader } from '@components/ui/Header';
import { ListRow } from '@components/ui/ListRow';
import { Screen } from '@components/ui/Screen';
import { SectionHeading } from '@components/ui/SectionHeading';
import { useColleagues } from '@hooks/queries/useColleagues';
import { useFacility } from '@hooks/useFacility';
import { useLocale } from '@hooks/useLocale';
import { useNow } from '@hooks/useNow';
import { useChangePreferences, usePreference } from '@hooks/usePreference';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { PAPERS } from '@services/paperSizes';
import { THEME_CHOICES } from '@store/createPreferenceStore';
import { describeCode } from '@text/describeCode';
import { describeLastSync } from '@text/describeTime';
import { joinParts } from '@utils/joinParts';
import { SwitcherButton } from '../switcher/SwitcherButton';
import { AboutCard } from './AboutCard';
import { AccessSettings } from './AccessSettings';
import { ReminderSettings } from './ReminderSettings';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const locale = useLocale();
  const { words } = locale;
  const { navigate } = useNavigation();
  const facility = useFacility();
  const { me } = useColleagues();
  const change = useChangePreferences();
  const chosenTheme = usePreference('theme');
  const chosenPaper = usePreference('paper');
  const lastSync = describeLastSync(useSyncStatus('syncedAt'), useNow(), locale);

  return (
    <Screen
      isTab
      header={
        <TopHeader title={words.settings.title}>
          <SwitcherButton />
        </TopHeader>
      }>
      <Card isList>
        <ListRow
          icon="round"
          title={me.name}
          detail={joinParts([describeCode(words.codes, me.role, words), facility.name])}
          onPress={() => navigate('Profile')}
        />
        <ListRow
          icon="sync"
          title={words.sync.title}
          detail={lastSync}
          onPress={() => navigate('SyncStatus')}
        />
        <ListRow icon="help" title={words.help.row} onPress={() => navigate('Help')} />
      </Card>
      {me.role === 'coordinator' && (
        <>
          <SectionHeading title={words.settingsSections.facility} />
          <Card isList>
            <ListRow icon="report" title={words.report.title} onPress={() => navigate('Report')} />
            <ListRow
              icon="members"
              title={words.members.title}
              onPress={() => navigate('Members')}
            />
            <ListRow
              icon="edit"
              title={words.membership.facility}
              onPress={() => navigate('Facility')}
            />
          </Card>
        </>
      )}
      <SectionHeading title={words.settingsSections.phone} />
      <ReminderSettings />
      <Card>
        <LanguageChoices />
        <ChoiceGroup
          label={words.settings.theme}
          options={THEME_CHOICES}
          labelOf={(theme) => words.settings[theme]}
          chosen={[chosenTheme]}
          onPress={(theme) => change({ theme })}
        />
        <ChoiceGroup
          label={words.settings.paper}
          options={PAPERS}
          labelOf={String}
          chosen={[chosenPaper]}
          onPress={(paper) => change({ paper })}
        />
      </Card>
      <AccessSettings />
      <SectionHeading title={words.settingsSections.app} />
      <AboutCard />
      <SignOutButton />
      <Button
        size="sm"
        variant="ghost"
        label={words.membership.leave}
        onPress={() => navigate('LeaveFacility')}
      />
    </Screen>
  );
}
