import AxeBuilder from '@axe-core/playwright';
import { fillDemoFleet } from '../scripts/demo/fillDemoFleet.js';
import { demoScreens } from './support/demoScreens.js';
import { expect, test } from './support/fixtures.js';

/** Runs in the page: controls too small for a thumb, and anything that sticks out of the window sideways. */
function layoutFaults() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const describe = (element) => element.getAttribute('aria-label') ?? element.textContent.slice(0, 60);
  const controls = [
    ...document.querySelectorAll('button, input, textarea, [role=radio], [role=checkbox], [role=tab]'),
  ].filter(isShown);
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(isShown);
  const box = (element) => element.getBoundingClientRect();
  return [
    ...controls
      .filter((element) => Math.min(box(element).width, box(element).height) < 44)
      .map((element) => `small: ${describe(element)}`),
    ...[...controls, ...texts]
      .filter(
        (element) =>
          (box(element).right > window.innerWidth + 1 || box(element).left < -1) && !scrollsSideways(element),
      )
      .map((element) => `clipped: ${describe(element)}`),
  ];
}

test('every screen opens by its link, fits 320 wide, and has no serious accessibility fault', async ({
  server,
  openApp,
}) => {
  test.slow();
  const fleet = await fillDemoFleet(server.url);
  const page = await openApp(fleet.admin, '', { viewport: { width: 320, height: 640 } });

  for (const { path, shows } of await demoScreens(fleet)) {
    await page.goto(`/app/${path}`);
    await expect(page.getByText(shows).filter({ visible: true }).first(), path).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft([...faults, ...(await page.evaluate(layoutFaults))], path).toEqual([]);
  }
});
