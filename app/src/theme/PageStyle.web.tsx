import type { ReactElement } from 'react';
import { colors } from './colors';

const RULES = `
  :root { background: ${colors.ground}; scrollbar-color: ${colors.edge} transparent; }
  * { scrollbar-width: thin; -webkit-tap-highlight-color: transparent; }
  svg { flex-shrink: 0; }
  ::selection { background: ${colors.highlight}; }
  :focus-visible { outline: 2px solid ${colors.text}; outline-offset: 2px; }
  input:focus-visible, textarea:focus-visible, [tabindex='-1']:focus-visible { outline: none; }
  input, textarea { caret-color: ${colors.gold}; }
  input:autofill { background-clip: text; -webkit-text-fill-color: ${colors.text}; }
`;

/** What React Native's styles cannot say: focus rings, autofill and scroll bars. Fields draw their own focus. */
export function PageStyle(): ReactElement {
  return <style>{RULES}</style>;
}
