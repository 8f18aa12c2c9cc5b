import { openSettings } from './support/accountScreens';
import { chooseOption, getField, getHeading, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('tapping a reminder opens Add a meal on its slot', async ({ page, device }) => {
  await device.signUp();
  await openSettings(page);
  await page.getByRole('switch', { name: 'Breakfast reminder' }).click();

  await pressButton(page, 'Developer panel');
  await pressButton(page, /^Tap the breakfast reminder/);

  await expect(getHeading(page, 'Add a meal')).toBeVisible();
  await expect(page.getByText('Breakfast · Today')).toBeVisible();
});

test('a reminder shows a hint when notifications are denied', async ({ page, device }) => {
  await page.addInitScript(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await device.signUp();
  await openSettings(page);

  await page.getByRole('switch', { name: 'Lunch reminder' }).click();

  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test.describe('in a 12-hour locale', () => {
  test.use({ locale: 'en-US' });

  test('a reminder set to 12:00 AM is scheduled at 00:00', async ({ page, device }) => {
    await device.signUp();
    await openSettings(page);
    await pressButton(page, 'Dinner reminder time, 7:00 PM');
    await getField(page, 'Hour').fill('12');
    await chooseOption(page, 'AM');
    await pressButton(page, 'Remind me');

    await pressButton(page, 'Developer panel');

    await expect(page.getByRole('button', { name: /^Tap the dinner reminder/ })).toContainText(
      '00:00',
    );
  });
});
