const INK = '#1F1733';
const SOFT_INK = '#5C5470';
const GOLD_INK = '#8A5400';
const RULE = '#DDD3BE';

/** The printed book. It uses the reader's own book faces, so that the pages need nothing loaded. */
export const bookStyle = `
@page { margin: 20mm 22mm 22mm 20mm; @bottom-center { content: counter(page); font: 9pt serif; color: ${SOFT_INK}; } }
@page :first { @bottom-center { content: none; } }
* { margin: 0; box-sizing: border-box; }
body { color: ${INK}; font: 11.5pt/1.45 'Iowan Old Style', Palatino, Georgia, 'Noto Serif', serif; overflow-wrap: anywhere; }
.cover { padding-top: 62mm; text-align: center; page-break-after: always; }
.author { margin-top: 2mm; font-size: 17pt; font-style: italic; }
.title { margin: 14mm 15mm 10mm; padding: 9mm 0; border: solid ${GOLD_INK}; border-width: 0.6pt 0; font-size: 46pt; line-height: 1.15; }
.span { color: ${SOFT_INK}; }
.owner, .weekday, .source, .answered { color: ${GOLD_INK}; font: 600 7.5pt/1.7 system-ui, sans-serif; letter-spacing: 0.1em; text-transform: uppercase; }
.month { padding: 9mm 0 2mm; border-bottom: 0.8pt solid ${GOLD_INK}; font-size: 21pt; page-break-after: avoid; page-break-inside: avoid; }
article { display: flex; padding: 4mm 0; page-break-inside: avoid; }
article + article { border-top: 0.4pt solid ${RULE}; }
article header { flex: none; width: 28mm; padding-right: 4mm; }
article div { flex: 1; min-width: 0; }
.day { font-size: 19pt; line-height: 1; font-variant-numeric: lining-nums; }
.tag { color: ${SOFT_INK}; font-size: 9pt; font-style: italic; text-align: left; }
blockquote { margin-bottom: 2.5mm; }
.verse { color: ${SOFT_INK}; font-size: 10pt; font-style: italic; }
.words { white-space: pre-line; }
aside { margin-top: 2.5mm; padding-left: 3.5mm; border-left: 1.6pt solid ${GOLD_INK}; }
`;
