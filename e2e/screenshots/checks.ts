import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const IGNORED_MESSAGE_PREFIXES = [
  // Chromium logs each failed request, and the error and offline states fail them on purpose.
  'Failed to load resource',
  'WebSocket connection to',
  // From the browser-only code of @gorhom/bottom-sheet.
  'could not find scrollable ref',
  // The screenshots reduce motion on purpose.
  '[Reanimated] Reduced motion setting is enabled',
];

/** Returns an array that receives each uncaught error, console error and console warning. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];

  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGE_PREFIXES.some(prefix =>
        message.text().startsWith(prefix),
      )
    ) {
      problems.push(message.text());
    }
  });

  return problems;
}

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A phone detaches the inactive tabs. The preview only hides them from screen readers.
    .exclude('[aria-hidden="true"]')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}
