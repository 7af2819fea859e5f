import { auditRoutes } from './audit/auditRoutes';
import { authRoutes } from './auth/authRoutes';
import type { Routes } from './context';
import { healthRoutes } from './db/healthRoutes';
import { diagnosisRoutes } from './diagnoses/diagnosisRoutes';
import { facilityRoutes } from './facility/facilityRoutes';
import { memberRoutes } from './facility/memberRoutes';
import { ownMembershipRoutes } from './facility/ownMembershipRoutes';
import { fhirRoutes } from './fhir/fhirRoutes';
import { formerMemberRoutes } from './formerMember/formerMemberRoutes';
import { reportRoutes } from './report/reportRoutes';
import { putBackRoutes } from './restore/putBackRoutes';
import { caseRecordRoutes } from './sync/caseRecordRoutes';
import { syncRoutes } from './sync/syncRoutes';
import { timeRoutes } from './sync/timeRoutes';
import { waitRoutes } from './sync/waitRoutes';

const ROUTE_PLUGINS = [
  authRoutes,
  facilityRoutes,
  memberRoutes,
  ownMembershipRoutes,
  formerMemberRoutes,
  syncRoutes,
  timeRoutes,
  waitRoutes,
  putBackRoutes,
  caseRecordRoutes,
  auditRoutes,
  fhirRoutes,
  reportRoutes,
  diagnosisRoutes,
  healthRoutes,
];

export const routes: Routes = async (server, context) => {
  for (const plugin of ROUTE_PLUGINS) {
    await server.register(plugin, context);
  }
};
