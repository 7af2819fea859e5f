import { HOUR } from '@lahira/domain';
import { NEW_FACILITY, newMember, type ApiWithInbox } from '@lahira/server/test/callers';
import { inventLabour } from './inventLabour';
import { DEMO_LOGINS } from './logins';
import { publishedLabours } from './publishedLabours';
import { pushAll } from './pushAll';

const HALF_HOUR = HOUR / 2;

function fullDemoLabour(now: number) {
  const hours = 8;
  return inventLabour({
    admittedAt: Math.floor(now / HALF_HOUR) * HALF_HOUR - hours * HOUR,
    hours,
    details: { patientName: 'Demo Lengkap', bed: '7', mrn: 'DEMO-007' },
    random: Math.random,
  });
}

export async function seedDemoFacility(api: ApiWithInbox, now: number): Promise<void> {
  const facility = { ...NEW_FACILITY.facility, name: 'Puskesmas Demo' };
  const coordinator = await newMember(
    api,
    'POST /facility',
    { name: 'Koordinator Demo', regNumber: 'DEMO-001', facility },
    DEMO_LOGINS.coordinator,
  );
  const midwife = await newMember(
    api,
    'POST /facility/join',
    { name: 'Bidan Demo', regNumber: 'DEMO-002', joinCode: coordinator.facility.joinCode },
    DEMO_LOGINS.midwife,
  );
  await pushAll(coordinator, publishedLabours(now));
  await pushAll(midwife, fullDemoLabour(now));
}
