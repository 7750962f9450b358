import { expect, type Page } from '@playwright/test';

const TEST_LOGIN = 'curator@example.com';

async function listMails(apiUrl: string) {
  return (await fetch(`${apiUrl}/dev/mail`)).json();
}

/** Runs `requestCode`, and returns the code of the mail that then reaches the SMTP sink. */
async function receiveCode(apiUrl: string, requestCode: () => Promise<unknown>): Promise<string> {
  const mailCount = (await listMails(apiUrl)).length;
  await requestCode();
  await expect.poll(async () => (await listMails(apiUrl)).length).toBeGreaterThan(mailCount);
  const [mail] = await listMails(apiUrl);
  return /\d{6}/.exec(mail.text)[0];
}

/** Completes the sign-in screen, which must be showing. */
export async function signInThroughScreens(page: Page, apiUrl: string) {
  await page.getByLabel('Email', { exact: true }).fill(TEST_LOGIN);
  const code = await receiveCode(apiUrl, () => page.getByRole('button', { name: 'Send code' }).click());
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

/**
 * Signs in through the API and stores the token, so call it before `openApp`. Returns a function that calls the API as
 * that curator and resolves to the response body.
 */
export async function signInAsCurator(page: Page, apiUrl: string) {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  async function callApi(method: string, path: string, body?: object) {
    const response = await fetch(`${apiUrl}${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  const code = await receiveCode(apiUrl, () => callApi('POST', '/auth/code', { email: TEST_LOGIN }));
  const { token } = await callApi('POST', '/auth/verify', { email: TEST_LOGIN, code });
  headers.set('Authorization', `Bearer ${token}`);
  await page.addInitScript((value) => localStorage.setItem('curatorToken', value), token);
  return callApi;
}
