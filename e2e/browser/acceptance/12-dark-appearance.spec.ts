import { expect, openTab, signIn, test } from '../../support/fixtures';

const TABS = ['Funnel', 'Leads', 'Reminders', 'Dashboard', 'Settings'];

/** The mean brightness of what is really on the screen, from 0 to 1. */
async function brightness(page) {
  const png = [...(await page.screenshot())];
  return page.evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    const colours = data.filter((_, index) => index % 4 !== 3);
    return colours.reduce((sum, value) => sum + value, 0) / colours.length / 255;
  }, png);
}

async function expectDarkTabs(page) {
  for (const name of TABS) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect.poll(() => brightness(page), { message: name }).toBeLessThan(0.35);
  }
}

test('12. Dark appearance covers every tab, and survives a restart', async ({ page, clinic }) => {
  await signIn(page, clinic.admin, 'settings');
  await page.getByRole('button', { name: 'Appearance' }).click();
  await expect.poll(() => brightness(page)).toBeGreaterThan(0.8);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectDarkTabs(page);

  await page.reload();
  await expectDarkTabs(page);
});
