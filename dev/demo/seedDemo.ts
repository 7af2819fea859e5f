import { MINUTE, startOfMinute, type MembershipReply } from '@lahira/domain';
import {
  NEW_FACILITY,
  newMember,
  signIn,
  type ApiMember,
  type ApiWithInbox,
} from '@lahira/server/test/callers';
import { closedCases } from './closedCases';
import { inventWoman } from './inventWoman';
import type { DEMO_LOGINS } from './logins';
import {
  emergency,
  normalLabour,
  offeredLabour,
  postnatalTwins,
  referredAndLeft,
} from './openCases';
import { publishedLabours } from './publishedLabours';
import { pushAll } from './pushAll';

const COORDINATOR = { name: 'Koordinator Demo', regNumber: 'DEMO-001' };
const MIDWIFE = { name: 'Bidan Demo', regNumber: 'DEMO-002' };
const HEALTH_CENTRE = {
  ...NEW_FACILITY.facility,
  name: 'Puskesmas Demo',
  address: 'Jl. Contoh 1, Kabupaten Demo',
};
const OWN_PRACTICE = { ...NEW_FACILITY.facility, name: 'PMB Demo', type: 'independent' };

async function addOwnPractice(api: ApiWithInbox, email: string): Promise<ApiMember> {
  const caller = await signIn(api, email, { addsMembership: true });
  const { body } = await caller.call<MembershipReply>('POST /facility', {
    ...COORDINATOR,
    facility: OWN_PRACTICE,
  });
  return Object.assign(caller, body);
}

/** A health centre with two members, and the coordinator's own practice with the published labours. */
export async function seedDemo(api: ApiWithInbox, logins: typeof DEMO_LOGINS, time: number) {
  const now = startOfMinute(time);
  const coordinator = await newMember(
    api,
    'POST /facility',
    { ...COORDINATOR, facility: HEALTH_CENTRE },
    logins.coordinator,
  );
  const midwife = await newMember(
    api,
    'POST /facility/join',
    { ...MIDWIFE, joinCode: coordinator.facility.joinCode },
    logins.midwife,
  );

  for (const [index, writes] of closedCases(now).entries()) {
    await pushAll(index % 3 === 0 ? coordinator : midwife, writes);
  }
  await pushAll(midwife, [...normalLabour(now), ...emergency(now), ...postnatalTwins(now)]);
  await pushAll(coordinator, [
    ...referredAndLeft(now - 40 * MINUTE, inventWoman('Endah', 104)),
    ...offeredLabour(now, midwife.user.id),
  ]);
  await pushAll(await addOwnPractice(api, logins.coordinator), publishedLabours(now));
  return { coordinator, midwife };
}
