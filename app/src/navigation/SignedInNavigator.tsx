import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { caseScreen } from '@components/WithLabour';
import { useColleagues } from '@hooks/queries/useColleagues';
import { AuditScreen } from '@screens/audit/AuditScreen';
import { BirthScreen } from '@screens/birth/BirthScreen';
import { EditCaseScreen } from '@screens/caseForm/EditCaseScreen';
import { NewCaseScreen } from '@screens/caseForm/NewCaseScreen';
import { CloseCaseScreen } from '@screens/closeCase/CloseCaseScreen';
import { DeliveryNotesScreen } from '@screens/deliveryNotes/DeliveryNotesScreen';
import { EmergencyScreen } from '@screens/emergency/EmergencyScreen';
import { FormerMemberEntriesScreen } from '@screens/formerMember/FormerMemberEntriesScreen';
import { AcceptHandoverScreen } from '@screens/handover/AcceptHandoverScreen';
import { HandOverScreen } from '@screens/handover/HandOverScreen';
import { HelpScreen } from '@screens/help/HelpScreen';
import { IdentityScreen } from '@screens/identity/IdentityScreen';
import { MembersScreen } from '@screens/members/MembersScreen';
import { PapersScreen } from '@screens/papers/PapersScreen';
import { PartographScreen } from '@screens/partograph/PartographScreen';
import { BabyReferralScreen } from '@screens/referral/BabyReferralScreen';
import { ReferralScreen, SummaryScreen } from '@screens/referral/ReferralScreen';
import { ReportCasesScreen } from '@screens/report/ReportCasesScreen';
import { ReportScreen } from '@screens/report/ReportScreen';
import { FacilityScreen } from '@screens/settings/FacilityScreen';
import { LeaveFacilityScreen } from '@screens/settings/LeaveFacilityScreen';
import { ProfileScreen } from '@screens/settings/ProfileScreen';
import { SignInScreen } from '@screens/signIn/SignInScreen';
import { SyncStatusScreen } from '@screens/sync/SyncStatusScreen';
import { WarningsScreen } from '@screens/warnings/WarningsScreen';
import { BesideCaseList } from './BesideCaseList';
import type { Routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

const CASE_SCREENS = (
  <>
    <Stack.Screen
      name="Partograph"
      component={caseScreen(PartographScreen)}
      layout={({ children }) => <BesideCaseList>{children}</BesideCaseList>}
    />
    <Stack.Screen name="EditCase" component={caseScreen(EditCaseScreen)} />
    <Stack.Screen name="Warnings" component={caseScreen(WarningsScreen)} />
    <Stack.Screen name="Emergency" component={caseScreen(EmergencyScreen)} />
    <Stack.Screen name="Birth" component={caseScreen(BirthScreen)} />
    <Stack.Screen name="DeliveryNotes" component={caseScreen(DeliveryNotesScreen)} />
    <Stack.Screen name="CloseCase" component={caseScreen(CloseCaseScreen)} />
    <Stack.Screen name="Referral" component={caseScreen(ReferralScreen)} />
    <Stack.Screen name="Summary" component={caseScreen(SummaryScreen)} />
    <Stack.Screen name="BabyReferral" component={caseScreen(BabyReferralScreen)} />
    <Stack.Screen name="Identity" component={caseScreen(IdentityScreen)} />
    <Stack.Screen name="Papers" component={caseScreen(PapersScreen)} />
    <Stack.Screen name="Audit" component={caseScreen(AuditScreen)} />
  </>
);

const COORDINATOR_SCREENS = (
  <>
    <Stack.Screen name="Facility" component={FacilityScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="FormerMemberEntries" component={FormerMemberEntriesScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="ReportCases" component={ReportCasesScreen} />
  </>
);

export function SignedInNavigator() {
  const { me } = useColleagues();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="NewCase" component={NewCaseScreen} />
      <Stack.Screen name="HandOver" component={HandOverScreen} />
      <Stack.Screen name="AcceptHandover" component={AcceptHandoverScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="SignInAgain" component={SignInScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="LeaveFacility" component={LeaveFacilityScreen} />
      {CASE_SCREENS}
      {me.role === 'coordinator' && COORDINATOR_SCREENS}
    </Stack.Navigator>
  );
}
