import { HOUR, localClock, localDay, MINUTE } from '@lahira/domain';
import { createRoot } from 'react-dom/client';
import { DEMO_LOGINS } from '../demo/logins';
import { readBackendState } from './backend';
import type { BackendState } from './controlRoutes';

const PHONES = ['a', 'b'];
const ZONE = 'Asia/Jakarta';

const root = createRoot(document.querySelector('#desk')!);
const controlsOf = (name: string) =>
  document.querySelector<HTMLIFrameElement>(`#phone-${name}`)?.contentWindow?.phone;

async function setClockAhead(ahead: number): Promise<void> {
  await fetch('/control/clock', { method: 'POST', body: String(ahead) });
  await refresh();
}

function Phone({ name }: { name: string }) {
  const phone = controlsOf(name);
  function setOffline(isOffline: boolean): void {
    phone?.setOffline(isOffline);
    refresh();
  }
  return (
    <section>
      <iframe id={`phone-${name}`} title={`Phone ${name}`} src={`/phone.html?name=${name}`} />
      {phone && (
        <p>
          <label>
            <input
              type="checkbox"
              defaultChecked={phone.isOffline()}
              onChange={({ target }) => setOffline(target.checked)}
            />{' '}
            Offline
          </label>{' '}
          <select
            aria-label={`Clock of phone ${name}`}
            defaultValue={phone.clockError()}
            onChange={({ target }) => phone.setClockError(Number(target.value))}>
            <option value={0}>Clock right</option>
            <option value={-2 * HOUR}>2 hours slow</option>
            <option value={3 * HOUR}>3 hours fast</option>
          </select>{' '}
          <select
            aria-label={`Text size of phone ${name}`}
            defaultValue={phone.textScale()}
            onChange={({ target }) => phone.setTextScale(Number(target.value))}>
            <option value={1}>Text 100%</option>
            <option value={1.2}>Text 120%</option>
            <option value={1.4}>Text 140%</option>
          </select>{' '}
          <button onClick={phone.reboot}>Reboot</button>
        </p>
      )}
      {phone?.reminders.rung.slice(-3).map(({ caseId, type, fireAt, text }) => (
        <button key={caseId + type + fireAt} onClick={() => phone.reminders.tap(caseId)}>
          {localClock(fireAt, ZONE)} {text.title}
        </button>
      ))}
    </section>
  );
}

function Desk({ clock: { ahead: clockAhead }, codes }: BackendState) {
  const now = Date.now() + clockAhead;
  return (
    <>
      {PHONES.map((name) => (
        <Phone key={name} name={name} />
      ))}
      <section>
        <h2>Demo logins</h2>
        {Object.entries(DEMO_LOGINS).map(([role, email]) => (
          <p key={role}>
            {role}: <code>{email}</code>
          </p>
        ))}
        <h2>Sign-in codes</h2>
        {codes.length === 0 && <p>None sent yet.</p>}
        {codes.map(([email, code]) => (
          <p key={email}>
            {email}: <b>{code}</b>
          </p>
        ))}
        <h2>
          Clock: {localDay(now, ZONE)} {localClock(now, ZONE)} WIB
        </h2>
        <p>
          {[5, 30, 240].map((minutes) => (
            <button key={minutes} onClick={() => setClockAhead(clockAhead + minutes * MINUTE)}>
              +{minutes} min
            </button>
          ))}
          <button onClick={() => setClockAhead(0)}>Real time</button>
        </p>
        <input
          type="datetime-local"
          aria-label="Set the clock"
          onChange={({ target }) => {
            if (target.value) {
              setClockAhead(Date.parse(`${target.value}+07:00`) - Date.now());
            }
          }}
        />
        <p>Escape stands in for Android's back button on a sheet. Sharing downloads the file.</p>
      </section>
    </>
  );
}

async function refresh(): Promise<void> {
  const backend = await readBackendState();
  for (const phone of PHONES.map(controlsOf)) {
    if (phone) {
      phone.clock.ahead = backend.clock.ahead;
    }
  }
  root.render(<Desk {...backend} />);
}

refresh();
setInterval(refresh, 1000);
