import { build } from 'vite';
import { viteConfig } from './viteConfig';

/** A production build of the preview, for the browser tests and the benchmarks. */
export default async function buildPreview(): Promise<void> {
  await build(viteConfig());
}
