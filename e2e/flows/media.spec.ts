import { USER_EMAIL } from '../../dev/apiClient';
import { expect, testWithSamples as test } from '../fixtures';

test('the viewer opens at the pressed item and swipes to the next', async ({ app, page }) => {
  const { items } = (await app.api.guest.get('/media')).data;
  await app.open('/media');
  await app.press(items[4].caption);
  await expect(page.getByText(items[4].caption)).toBeInViewport();

  await page.mouse.move(200, 200);
  await page.mouse.wheel(390, 0);

  await expect(page.getByText(items[5].caption)).toBeInViewport({ ratio: 1 });
});

test('a double tap enlarges a photo', async ({ app, page }) => {
  const { items } = (await app.api.guest.get('/media')).data;
  const { id, fileUrl } = items.find(({ type }) => type === 'photo');
  await app.open(`/media/viewer?id=${id}`);
  const photo = page.locator(`img[src="${fileUrl}"]`);
  await expect(photo).toBeInViewport();

  await page.mouse.dblclick(200, 400, { delay: 50 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390 * 2.5);
});

test('a chosen video is sent for review', async ({ app, page }) => {
  const { items } = (await app.api.guest.get('/media')).data;
  const video = await page.request.get(items.find(({ type }) => type === 'video').fileUrl);
  await app.open('/media/upload', USER_EMAIL);
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Галерея');
  await (
    await fileChooser
  ).setFiles({ name: 'clip.mp4', mimeType: 'video/mp4', buffer: await video.body() });
  await app.enterText('Подпись', 'Фонтан вечером');

  await app.press('Отправить на проверку');

  await expect(page.getByRole('button', { name: /Фонтан вечером.*На проверке/ })).toBeVisible();
});

test('a caption of many lines leaves most of the screen to the photo', async ({ app, page }) => {
  const { items } = (await app.api.guest.get('/media')).data;
  const item = { ...items.find(({ type }) => type === 'photo'), caption: 'Стих\n'.repeat(60) };
  await app.overrideResponse(/^\/media$/, { items: [item] });

  await app.open(`/media/viewer?id=${item.id}`);

  const author = page.getByText(item.authorName);
  await expect(author).toBeVisible();
  expect((await author.boundingBox()).y).toBeGreaterThan(page.viewportSize().height / 2);
});

test('the upload prompt grows with large text on a narrow phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open('/media/upload', USER_EMAIL);
  const limits = page.getByText(/100\sМБ/);
  const prompt = page.getByRole('button').filter({ has: limits });
  await expect(prompt).toBeVisible();

  // The preview has no font scale. 1.6 is the limit that `Text` sets.
  await page.addStyleTag({ content: '[dir="auto"] { zoom: 1.6 }' });

  const [promptBox, limitsBox] = [await prompt.boundingBox(), await limits.boundingBox()];
  expect(limitsBox.y + limitsBox.height).toBeLessThan(promptBox.y + promptBox.height);
});
