/** expo-print would print the app's own page, so the pages get a frame, which goes again once they are printed. */
export async function printPages(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { title: 'Pages to print', srcdoc: html });
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // A phone's print sheet lays the pages out again at each change of paper, long after `print` has returned.
  addEventListener('click', () => frame.remove(), { once: true, capture: true });
  frame.contentWindow?.print();
}
