import { pathToFileURL } from 'node:url';
import { output } from '../generate/reader-page.js';

/**
 * Opens the reader page from its file, as a phone's WebView does, and gives its `post` and `close`.
 * `onMessage` gets whatever the page says.
 */
export async function openReaderPage(browser, onMessage) {
  const page = await browser.newPage();
  await page.exposeFunction('tellHost', onMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (json) => tellHost(json) }');
  await page.goto(pathToFileURL(output).href);
  return {
    post: (json) =>
      page.evaluate(
        (data) => void document.dispatchEvent(new MessageEvent('message', { data })),
        json,
      ),
    close: () => page.close(),
  };
}
