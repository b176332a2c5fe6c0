/** Removes from the map's frame a method that Chrome has had since version 69. Call it before launching the app. */
export async function simulateOutdatedWebView(app) {
  app.allowConsoleError(/flatMap is not a function/);
  await app.page.addInitScript('if (window !== window.top) delete Array.prototype.flatMap');
}
