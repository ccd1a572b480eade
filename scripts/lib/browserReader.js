import { setTimeout } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { createReader } from '../../src/services/face/reader.js';
import { output } from '../generate/reader-page.js';

/** Shows a reader page from its file, and passes its messages, as a phone's WebView does. */
async function show(browser, page) {
  const tab = await browser.newPage();
  const dispatch = (data) => void document.dispatchEvent(new MessageEvent('message', { data }));
  page.connect((json) => tab.evaluate(dispatch, json).catch(page.lose));
  await tab.exposeFunction('tellHost', page.hear);
  await tab.addInitScript('window.ReactNativeWebView = { postMessage: (json) => tellHost(json) }');
  await tab.goto(pathToFileURL(output).href);
  return tab;
}

/** The app's reader, with its pages in Chromium tabs. `read` waits out a page's start. */
export function openBrowserReader(browser) {
  const reader = createReader({ clock: Date });
  const tabs = new Map();
  const closeTab = async (page) => (await tabs.get(page)).close().catch(() => {});

  reader.pages.subscribe(({ list }) => {
    for (const page of list) if (!tabs.has(page)) tabs.set(page, show(browser, page));
    for (const page of [...tabs.keys()].filter((shown) => !list.includes(shown))) {
      closeTab(page);
      tabs.delete(page);
    }
  });
  reader.open();

  async function read(...request) {
    const answer = await reader.read(...request);
    if (answer.problem === 'reader') throw new Error('the reader page failed in Chromium');
    if (answer.ok) return answer;
    await setTimeout(50);
    return read(...request);
  }

  return { read, close: reader.close };
}
