import { request, type FullConfig } from '@playwright/test';

/** Metro builds on the first request, which can take minutes. This keeps that time out of the first test. */
export default async function buildPreviewBundle(config: FullConfig) {
  const context = await request.newContext({ baseURL: config.projects[0].use.baseURL, timeout: 600_000 });
  const html = await (await context.get('/')).text();
  const response = await context.get(/<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&'));
  if (!response.ok()) throw new Error(`The preview bundle failed to build: ${await response.text()}`);
}
