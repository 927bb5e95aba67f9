import { useLayoutEffect, useState } from 'react';

/** iOS gives its text size only through a font of its own. Other browsers give it as the page's default size. */
const systemFont = (): { font: string; usualSize: number } =>
  CSS.supports('-webkit-touch-callout', 'none')
    ? { font: '-apple-system-body', usualSize: 17 }
    : { font: 'medium sans-serif', usualSize: 16 };

export function useSystemTextScale(): number {
  const [scale, setScale] = useState(1);
  useLayoutEffect(() => {
    const { font, usualSize } = systemFont();
    // No event reports a change of the setting, but an unseen box of one em changes its width with it.
    const box = document.body.appendChild(document.createElement('div'));
    box.style.cssText = `position: fixed; visibility: hidden; font: ${font}; width: 1em`;
    const measure = (): void => setScale(parseFloat(getComputedStyle(box).fontSize) / usualSize);
    const observer = new ResizeObserver(measure);
    observer.observe(box);
    measure();
    return () => {
      observer.disconnect();
      box.remove();
    };
  }, []);
  return scale;
}
