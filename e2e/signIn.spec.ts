import { createAccount, createEmail, getLatestCode } from './support/accounts';
import { submitEmail } from './support/accountScreens';
import { API_URL } from './support/addresses';
import { getField, getHeading, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a new user signs in with the emailed code and reaches guide setup', async ({ page }) => {
  const email = createEmail();
  await submitEmail(page, ` ${email.toUpperCase()} `);
  await expect(getHeading(page, 'Check your email')).toBeVisible();

  await getField(page, '6-digit code').fill(await getLatestCode(email));

  await expect(getHeading(page, 'When were you born?')).toBeVisible();
});

test('a wrong code shows an inline error, and the right one then opens Today', async ({ page }) => {
  const { email } = (await createAccount()).profile;
  await submitEmail(page, email);
  await getField(page, '6-digit code').waitFor();
  const code = await getLatestCode(email);

  await getField(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('doesn’t match');
  await getField(page, '6-digit code').fill(code);

  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('the emailed link signs in when it launches the app', async ({ page }) => {
  const { email } = (await createAccount()).profile;
  await submitEmail(page, email);
  await getField(page, '6-digit code').waitFor();
  const parameters = new URLSearchParams({ email, code: await getLatestCode(email) });

  // The query string makes this a page load; the fragment stands in for the app's URL scheme.
  await page.goto(`/?launch#/sign-in?${parameters}`);

  await expect(getHeading(page, 'Today')).toBeVisible();
});

test('an unreachable server keeps the address and offers a retry', async ({ page, device }) => {
  await device.setOffline(true);
  await submitEmail(page, createEmail());
  await expect(page.getByRole('alert')).toContainText('Can’t reach Forkful');

  await device.setOffline(false);
  await pressButton(page, 'Try again');

  await expect(getHeading(page, 'Check your email')).toBeVisible();
});

test('slow mail shows “Sending…”', async ({ page }) => {
  await page.route(`${API_URL}/auth/request`, () => undefined);

  await submitEmail(page, createEmail());

  await expect(page.getByRole('button', { name: 'Sending…' })).toBeDisabled();
});

test('a new code can be requested after 30 seconds', async ({ page }) => {
  await submitEmail(page, createEmail());
  await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();
  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  await expect(resendButton).toHaveCount(0);

  await resendButton.click({ timeout: 45_000 });

  await expect(page.getByText('A new code is on its way.')).toBeVisible();
});

test('a repeated request for the same address leads to the code already sent', async ({ page }) => {
  await submitEmail(page, createEmail());
  await pressButton(page, 'Back');
  await pressButton(page, 'Send my code');

  await pressButton(page, 'I have a code');

  await expect(getHeading(page, 'Check your email')).toBeVisible();
});

test('the developer panel signs in to a test login', async ({ page }) => {
  await pressButton(page, 'Developer panel');
  await pressButton(page, /^Subscriber/);

  await expect(getHeading(page, 'Today')).toBeVisible();
});
