/** In a browser expo-print ignores the HTML and prints the app's own page, so this prints from a frame. */
export async function printHtml(html: string): Promise<void> {
  // A phone's browser prints after `print` has returned, so a frame stays until the next one replaces it.
  document.getElementById('printed')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printed', srcdoc: html, inert: true });
  // Firefox prints nothing of a frame that is not displayed.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((loaded) => document.body.appendChild(frame).addEventListener('load', loaded));
  frame.contentWindow?.print();
}
