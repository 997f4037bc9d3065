/**
 * Records the `{ title, body }` of each notification in `shown`, from the page’s next load on.
 * The browser still shows them.
 */
export async function watchNotifications(page) {
  const shown = [];
  await page.exposeFunction('recordNotification', (notification) => shown.push(notification));
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotification = this;
        window.recordNotification({ title, body: options.body });
      }
    };
  });
  return {
    shown,
    tapLast: () => page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click'))),
  };
}
