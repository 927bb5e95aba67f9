import type { View } from 'react-native';

const PIXELS_WIDE = 1080;

async function paintDrawing(pen: CanvasRenderingContext2D, svg: SVGSVGElement): Promise<void> {
  const { x, y, width, height } = svg.getBoundingClientRect();
  const sized = svg.cloneNode(true) as SVGSVGElement;
  sized.setAttribute('width', String(width));
  sized.setAttribute('height', String(height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(sized))}`;
  await image.decode();
  pen.drawImage(image, x, y, width, height);
}

/** Each word goes where the page set it, so the picture breaks its lines as the preview does. */
function paintWords(pen: CanvasRenderingContext2D, node: Node, style: CSSStyleDeclaration): void {
  pen.font = `${style.fontSize} ${style.fontFamily}`;
  pen.fillStyle = style.color;
  const range = document.createRange();
  const unbroken = style.letterSpacing === 'normal' ? /[^\s—-]+|[—-]/g : /\S/g;
  for (const { 0: piece, index } of (node.textContent ?? '').matchAll(unbroken)) {
    range.setStart(node, index);
    range.setEnd(node, index + piece.length);
    // For a word that starts a line, WebKit also gives an empty box at the end of the line before.
    const box = [...range.getClientRects()].pop();
    if (!box) continue;
    const shown = style.textTransform === 'uppercase' ? piece.toUpperCase() : piece;
    pen.fillText(shown, box.x, box.y + pen.measureText(shown).fontBoundingBoxAscent);
  }
}

/** Painted afresh, since a capture would be no sharper than the screen. */
async function paint(frame: HTMLElement): Promise<Blob | null> {
  await document.fonts.ready;
  const { x, y, width, height } = frame.getBoundingClientRect();
  const scale = PIXELS_WIDE / width;
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: PIXELS_WIDE, height: Math.round(height * scale) });
  const pen = canvas.getContext('2d', { alpha: false });
  if (!pen) return null;
  pen.setTransform(scale, 0, 0, scale, -x * scale, -y * scale);
  for (const svg of frame.querySelectorAll('svg')) await paintDrawing(pen, svg);
  const texts = document.createTreeWalker(frame, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node?.parentElement; node = texts.nextNode())
    paintWords(pen, node, getComputedStyle(node.parentElement));
  return new Promise((resolve) => canvas.toBlob(resolve));
}

export async function sharePicture(view: View, name: string): Promise<'shared' | 'saved'> {
  const picture = view instanceof HTMLElement && (await paint(view));
  if (!picture) throw new Error('The browser could not paint the picture.');
  const files = [new File([picture], `${name}.png`, { type: picture.type })];
  if (navigator.canShare?.({ files })) {
    await navigator.share({ files }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  const href = URL.createObjectURL(picture);
  Object.assign(document.createElement('a'), { href, download: `${name}.png` }).click();
  setTimeout(() => URL.revokeObjectURL(href));
  return 'saved';
}
