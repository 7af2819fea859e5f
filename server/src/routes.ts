import { auditRoutes } from './audit/auditRoutes';
import { authRoutes } from './auth/authRoutes';
import type { Routes } from './context';
import { healthRoutes } from './db/healthRoutes';
import { diagnosisRoutes } from './diagnoses/diagnosisRoutes';
import { facilityRoutes } from './facility/facilityRoutes';
import { memberRoutes } from './facility/memberRoutes';
import { reportRoutes } from './report/reportRoutes';
import { syncRoutes } from './sync/syncRoutes';

const SUBJECTS = [
  authRoutes,
  facilityRoutes,
  memberRoutes,
  syncRoutes,
  auditRoutes,
  reportRoutes,
  diagnosisRoutes,
  healthRoutes,
];

export const routes: Routes = async (server, context) => {
  for (const subject of SUBJECTS) {
    await server.register(subject, context);
  }
};
