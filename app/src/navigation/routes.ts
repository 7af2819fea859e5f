import type { DeliverySection, ReportSelection } from '@lahira/domain';
import type { UnsavedSheet } from '@db/unsavedForms';

export type CaseRoute =
  | 'Partograph'
  | 'EditCase'
  | 'Warnings'
  | 'Emergency'
  | 'DeliveryNotes'
  | 'CloseCase'
  | 'Identity'
  | 'Papers'
  | 'Referral'
  | 'Summary'
  | 'Audit';

export type Routes = Record<CaseRoute, { caseId: string }> & {
  Tabs: undefined;
  NewCase: undefined;
  Partograph: { sheet?: UnsavedSheet };
  /** With a section, she has come to correct an answer in it. */
  DeliveryNotes: { section?: DeliverySection };
  Birth: { caseId: string; fetus: number };
  BabyReferral: { caseId: string; fetus: number };
  HandOver: undefined;
  AcceptHandover: undefined;
  Help: undefined;
  SyncStatus: undefined;
  SignInAgain: undefined;
  Profile: undefined;
  LeaveFacility: undefined;
  Facility: undefined;
  Members: undefined;
  FormerMemberEntries: undefined;
  Report: undefined;
  ReportCases: { selection: ReportSelection; title: string; scope?: string };
};

export type TabRoutes = {
  CaseList: undefined;
  History: undefined;
  Settings: undefined;
  Practice: undefined;
};

export type SignedOutRoutes = { SignIn: undefined; SetUp: undefined };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
