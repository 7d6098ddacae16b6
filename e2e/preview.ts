/** Drives the browser preview. Every test fails on a console error or a request to another host. */
import { test as base, expect, type Page } from '@playwright/test';
import type { SimulatedServices } from '@dev/simulatedServices';
import type { Landmark } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { findControlViolations } from './controlAudit';

const DWELL_MS = 1000;
const TRANSITION_MS = 700;
const DEVELOPMENT_OVERLAY_SELECTOR = '[aria-label="Simulator controls"], .__expo_fast_refresh';

/** Runs in the page. On a busy machine a sheet can still be moving after `TRANSITION_MS`. */
async function waitUntilHeadingsRest(): Promise<void> {
  const readPositions = (): string =>
    [...document.querySelectorAll('[role="heading"]')]
      .map((heading) => Math.round(heading.getBoundingClientRect().y))
      .join();
  for (let restingFrameCount = 0; restingFrameCount < 3;) {
    const previousPositions = readPositions();
    await new Promise(requestAnimationFrame);
    restingFrameCount = readPositions() === previousPositions ? restingFrameCount + 1 : 0;
  }
}

export class Preview {
  constructor(
    readonly page: Page,
    private readonly screenshotDirectory: string,
  ) {}

  /** Starts the app without noise. `configure` runs in the page, so it cannot use outer variables. */
  async launch(configure: (services: SimulatedServices) => void = () => undefined): Promise<void> {
    await this.page.addInitScript(`globalThis.configureSimulator = (services) => {
      services.noise.set(${JSON.stringify(NOISE_PROFILES.none)});
      (${configure})(services);
    };`);
    await this.page.goto('', { timeout: 200_000 });
    await this.page.getByRole('heading').first().waitFor();
  }

  async press(
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async aimAt(landmark: Landmark): Promise<void> {
    await this.page.evaluate((value) => simulator.ar.controls.aimAt(value), landmark);
    await this.page.waitForTimeout(DWELL_MS);
  }

  async openArTool(title: string): Promise<void> {
    await this.press(title);
    await this.page.getByRole('heading', { name: title }).waitFor();
    await expect(this.page.getByText('Move device slowly')).toBeHidden();
  }

  async addPointsAt(landmarks: Landmark[], buttonName = 'Add point'): Promise<void> {
    for (const landmark of landmarks) {
      await this.aimAt(landmark);
      await this.press(buttonName);
    }
  }

  /** Fills in the open Save sheet and saves. */
  async submitSaveSheet(name: string): Promise<void> {
    await this.fill('Name', name);
    await this.press('Save');
    await this.expectText('Measurement saved');
  }

  /** Writes `screenshots/<project>/<name>.png`, without the control panel, and audits the controls. */
  async capture(name: string): Promise<void> {
    await this.page.waitForTimeout(TRANSITION_MS);
    await this.page.evaluate(waitUntilHeadingsRest);
    await this.page.screenshot({
      path: `${this.screenshotDirectory}/${name}.png`,
      style: `${DEVELOPMENT_OVERLAY_SELECTOR} { visibility: hidden }`,
    });
    expect.soft(await findControlViolations(this.page), `Controls of ${name}`).toEqual([]);
  }
}

/** A notch and a home indicator on a tall phone, and only a status bar on a small one. */
async function emulateSafeArea(page: Page): Promise<void> {
  const isTall = (page.viewportSize()?.height ?? 0) > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isTall ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest, testInfo) => {
    const problems: string[] = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost')
        problems.push(`Request to ${request.url()}`);
    });
    await emulateSafeArea(page);
    // Disconnects hot reload, so that saving a file does not disturb a running test.
    await page.routeWebSocket('**/hot', () => undefined);
    await runTest(
      new Preview(page, `screenshots/${testInfo.project.name.replace('screens-', '')}`),
    );
    expect(problems).toEqual([]);
  },
});
