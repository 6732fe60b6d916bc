import { expect, test } from './support/fixtures';
import { byId, openMenu, tap } from './support/steps';

test('a notice opens the search with its title and board', async ({ page, api }) => {
  const [{ title, boardAcronym }] = await api('GET', '/notices');
  await openMenu(page);
  await tap(page, 'menu-notices');
  await byId(page, 'notice-card').first().click();
  await expect(byId(page, 'search-field')).toHaveValue(`${title} ${boardAcronym}`);
});

test('a message of five characters is refused, and nothing is sent', async ({ page, api }) => {
  await openMenu(page);
  await tap(page, 'menu-talk');
  await expect(byId(page, 'channel')).toBeHidden();
  await byId(page, 'message-body').fill('Hello');
  await tap(page, 'message-send');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  expect(await api('GET', '/messages')).toEqual([]);
});

test('a failed send keeps the text, a retry sends once, and the reply shows', async ({
  page,
  api,
  server,
}) => {
  const body = `<b>Is the key right?</b> ${crypto.randomUUID()}`;
  await openMenu(page);
  await tap(page, 'menu-support');
  await byId(page, 'message-body').fill(body);
  await page.reload();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'message-send');
  await expect(page.getByText(/The server did not answer/)).toBeVisible();
  await expect(byId(page, 'message-body')).toHaveValue(body);

  await tap(page, 'message-send');
  await expect(byId(page, 'toast')).toHaveText('Message sent');
  await expect(byId(page, 'message-body')).toHaveValue('');
  expect(await api('GET', '/messages')).toMatchObject([{ category: 'support', body }]);

  const reply = "update messages set reply = 'It is.', status = 'answered' where body = ?";
  server.database.prepare(reply).run(body);
  await page.reload();
  await expect(byId(page, 'submission-card')).toContainText(body);
  await expect(byId(page, 'submission-card')).toContainText('It is.');
  await expect(byId(page, 'message-body')).toHaveValue('');
});

test('board requests are listed with their status, up to five a day', async ({ page, api }) => {
  for (const boardName of ['Uma', 'Duas', 'Três', 'Quatro']) {
    await api('POST', '/board-requests', { id: crypto.randomUUID(), boardName });
  }
  await openMenu(page);
  await tap(page, 'menu-board-request');
  await byId(page, 'board-request-name').fill('Cinco');
  await tap(page, 'board-request-submit');
  await expect(byId(page, 'toast')).toHaveText('Request sent');
  await expect(byId(page, 'submission-card').first()).toHaveText(/^Cinco.*Sent$/);

  await byId(page, 'board-request-name').fill('Seis');
  await tap(page, 'board-request-submit');
  await expect(page.getByText('You can send 5 requests a day. Try again tomorrow.')).toBeVisible();
  await expect(byId(page, 'board-request-name')).toHaveValue('Seis');
});

test.describe('with an external channel', () => {
  test.use({ ownServer: true });

  test('it opens from Talk to us and from Sign-in', async ({ page, server, outsidePages }) => {
    const channel = 'https://chat.example.com/team';
    const opened = () => outsidePages.map((request) => request.url());
    await server.cli('config', 'externalChannelUrl', channel);
    await page.goto('/app/talk');
    await tap(page, 'channel');
    await expect.poll(opened).toEqual([channel]);

    await page.goto('/app/account');
    await tap(page, 'account-sign-out');
    await tap(page, 'signin-forgot');
    await tap(page, 'channel');
    await expect.poll(opened).toEqual([channel, channel]);
  });
});

test('a channel address of any other kind is never offered', async ({ page }) => {
  await page.route('**/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, externalChannelUrl: 'javascript:alert(1)' } });
  });
  const loaded = page.waitForResponse('**/config');
  await page.goto('/app/talk');
  await loaded;
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect(byId(page, 'channel')).toBeHidden();
});
