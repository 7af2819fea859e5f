import { at } from '@lahira/domain/test/labours';
import { nativePhone } from '../../test/nativePhone';

const TEXT = { title: 'Check due', body: 'Open Lahira', channel: 'Reminders' };
let phone;
let opened;

const watchTaps = () => phone.reminders.watchTaps((caseId) => opened.push(caseId));

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00') });
  phone = nativePhone();
  opened = [];
});

describe('a reminder that rings with the app closed', () => {
  beforeEach(async () => {
    await phone.background.register(async () => {});
    await phone.reminders.schedule('sari', 'fhr', at('10:35'), TEXT, { repeats: true });
    phone.isInFront = false;
  });

  it('rings four times if nobody answers', async () => {
    await phone.ringUntil(at('11:00'));

    expect(phone.rung).toHaveLength(4);
  });

  it('takes one place in the tray however often it has rung', async () => {
    await phone.ringUntil(at('11:00'));

    expect(phone.tray.size).toBe(1);
  });

  it.each(['tap', 'swipeAway'])('stops repeating after a %s', async (answer) => {
    await phone.ringUntil(at('10:35'));

    await phone[answer]();

    expect(phone.pending.size).toBe(0);
  });

  it('still rings after she has tapped it as the next alarm in the quick settings', async () => {
    const [{ notification }] = phone.pending.values();

    await phone.tap(notification);

    expect(phone.pending.size).toBe(4);
  });

  it.each([
    ['in front', true],
    ['in the background', false],
  ])('reports a tap while the app is %s', async (_where, isInFront) => {
    watchTaps();
    await phone.ringUntil(at('10:35'));
    phone.isInFront = isInFront;

    await phone.tap();

    expect(opened).toEqual(['sari']);
  });

  it('reports nothing to a watcher that has stopped', async () => {
    const stop = watchTaps();
    await phone.ringUntil(at('10:35'));

    stop();
    await phone.tap();

    expect(opened).toEqual([]);
  });
});

describe('the tap that started the app', () => {
  beforeEach(async () => {
    await phone.reminders.schedule('sari', 'fhr', at('10:00'), TEXT);
    phone.launchedBy = { notification: phone.rung[0] };
    await phone.background.register(async () => {});
  });

  it('is held until someone watches', () => {
    watchTaps();

    expect(opened).toEqual(['sari']);
  });

  it('is not repeated for a later watcher', () => {
    watchTaps();
    watchTaps();

    expect(opened).toEqual(['sari']);
  });
});
