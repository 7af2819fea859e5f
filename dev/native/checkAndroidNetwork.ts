import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { MAX_WAIT_SECONDS } from '@lahira/domain';
import { APP } from './reactNativeCli';

const read = (file: string) => readFileSync(path.join(APP, 'android/app/src/main', file), 'utf8');
const fingerprintOf = (pem: string) => new X509Certificate(pem).fingerprint256;

/** Android trusts whatever is bundled, so each must be a public root that Node also trusts. */
export function checkBundledRoots(): void {
  const publicRoots = rootCertificates.map(fingerprintOf);
  const bundled = read('res/xml/network_security_config.xml').match(/raw\/\w+/g);
  assert.ok(bundled, 'No root is bundled.');
  for (const name of bundled) {
    assert.ok(
      publicRoots.includes(fingerprintOf(read(`res/${name}.pem`))),
      `${name} is not a public root.`,
    );
  }
}

/** Kotlin cannot import the server's longest wait, and would cut off a longer one. */
export function checkReadTimeout(): void {
  const setting = read('java/id/lahira/app/HttpClientFactory.kt').match(/READ_SECONDS = (\d+)/);
  assert.ok(Number(setting?.[1]) > MAX_WAIT_SECONDS, 'Raise READ_SECONDS in HttpClientFactory.kt.');
}
