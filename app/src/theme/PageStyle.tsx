/** Only the browser has a page to style. */
export function PageStyle(): null {
  return null;
}
