import { isLoopbackUrl } from '../../apps/server/src/config/loopback.ts';

/** Drives the app in one page. Its locators match visible elements only, because screens stay mounted underneath. */
export async function createAppDriver(page, server) {
  const openedUrls = [];
  const problems = [];
  const allowedErrorPatterns = [];

  page.on(
    'console',
    (message) => message.type() === 'error' && problems.push(`${message.text()} ${message.location().url}`),
  );
  page.on('pageerror', (error) => problems.push(String(error.stack)));
  await page.route(
    (url) => !isLoopbackUrl(url.href),
    (route) => {
      problems.push(`Request to a host that is not loopback: url=${route.request().url()}`);
      return route.abort();
    },
  );
  // The preview hands links to other apps through window.open.
  await page.exposeFunction('recordOpenedUrl', (url) => openedUrls.push(url));
  await page.addInitScript('window.open = (url) => window.recordOpenedUrl(url)');

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

  return {
    page,
    openedUrls,
    getByRole,
    getButton: (name) => getByRole('button', name),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    getMap: () => page.locator('iframe').filter({ visible: true }).last().contentFrame(),
    tapButton: (name) => getByRole('button', name).click(),
    tapCheckbox: (name) => getByRole('checkbox', name).click(),
    tapRadio: (name) => getByRole('radio', name).click(),
    openTab: (name) => getByRole('tab', name).click(),
    fillField: (label, text) => getByRole('textbox', label).fill(text),

    /** Launches the app with the stored session of `user`, or signed out, optionally from a link to a listing. */
    async launchApp(user, { listingId } = {}) {
      await page.goto(`${server.url}/legal/terms`);
      const session = user && JSON.stringify({ token: user.token, user });
      await page.evaluate(
        (json) => (json ? localStorage.setItem('session.v1', json) : localStorage.removeItem('session.v1')),
        session,
      );
      await page.goto(listingId ? `${server.url}/#/homes/${listingId}` : server.url);
    },

    async addGalleryPhotos(files) {
      const fileChooser = page.waitForEvent('filechooser');
      await getByRole('button', 'Add photo').click();
      await (await fileChooser).setFiles(files);
    },

    /** Chromium logs every 4xx response and failed request as an error. A test names those that it causes. */
    allowConsoleError: (pattern) => allowedErrorPatterns.push(pattern),
    listProblems: () => problems.filter((problem) => !allowedErrorPatterns.some((pattern) => pattern.test(problem))),
  };
}
