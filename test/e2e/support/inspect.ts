import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Checks the screen at both widths, with axe and for anything that sticks out. */
export async function inspect({ page }: { page: Page }, name: string) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );

  for (const size of [
    { width: 430, height: 932 },
    { width: 320, height: 640 },
  ]) {
    await page.setViewportSize(size);
    // Lists measure themselves again a moment after a resize.
    await page.evaluate(
      () =>
        new Promise((settled) =>
          requestAnimationFrame(() => requestIdleCallback(settled, { timeout: 500 })),
        ),
    );
    const stickingOut = () =>
      page
        .locator('[dir=auto]:visible, input:visible, button:visible')
        .evaluateAll((elements) =>
          elements
            .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
            .map((element) => element.outerHTML),
        );
    await expect.poll(stickingOut, name).toEqual([]);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
        name,
      )
      .toEqual([]);

    if (test.info().project.name !== 'screenshots') continue;
    await page.screenshot({ path: test.info().outputPath(`${name} at ${size.width}.png`) });
  }
  await expect(page.locator('#root, main').first()).not.toContainText(
    /\b(demo|test|sample|undefined|NaN)\b|[a-z]_[a-z]/,
  );
}
