import { chromium } from '@playwright/test';
import which from 'which';

/** Playwright launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export function chromiumOptions(extraArgs = []) {
  const name = process.env.CHROMIUM ?? 'chromium';
  const executablePath = which.sync(name, { nothrow: true });
  if (!executablePath) {
    throw new Error(`No "${name}" on PATH. Install Chromium, or set CHROMIUM to its path.`);
  }
  // The face model needs WebGL, which a machine with no GPU only has in software.
  const args = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', ...extraArgs];
  return { executablePath, args };
}

export const launchChromium = (extraArgs) => chromium.launch(chromiumOptions(extraArgs));
