/** Checks each rendered control for a role, an accessible name and a large enough touch target. */
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];

// react-native-web gives each Pressable a tabindex, which reveals one that has no role.
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'input',
  'textarea',
  '[tabindex="0"]:not([role="presentation"])',
].join();

const EXCLUDED_SELECTOR = '[aria-hidden="true"], [aria-label="Simulator controls"]';

type Control = { role: string | null; name: string; width: number; height: number; html: string };

function readControls(page: Page): Promise<Control[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[], excludedSelector) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest(excludedSelector))
        .map((element) => ({
          role: element.matches('input, textarea') ? 'textbox' : element.role,
          name: (element.ariaLabel ?? element.innerText).trim(),
          // The layout size is unaffected by a press animation that is still running.
          width: element.offsetWidth,
          height: element.offsetHeight,
          html: element.outerHTML.slice(0, 120),
        })),
    EXCLUDED_SELECTOR,
  );
}

function describeViolations({ role, name, width, height, html }: Control): string[] {
  const violations: string[] = [];
  if (!role) violations.push('has no role');
  if (!/[\p{L}\p{N}]/u.test(name)) violations.push('has no accessible name');
  if (Math.min(width, height) < MIN_TOUCH_SIZE) violations.push(`measures ${width} × ${height}`);
  return violations.map((violation) => `"${name || html}" ${violation}`);
}

export async function findControlViolations(page: Page): Promise<string[]> {
  return (await readControls(page)).flatMap(describeViolations);
}
