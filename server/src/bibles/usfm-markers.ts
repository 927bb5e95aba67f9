/** What each family of USFM markers means for the text after it. Levels, as in `\q2`, make no difference here. */
const FAMILIES = {
  chapter: 'c',
  verse: 'v',
  paragraph: 'p m po pr cls pmo pm pmc pmr pi mi pc ph b',
  line: 'q qr qc qm qd lh li lf lim tr',
  /** Scripture goes on, after a space. */
  gap: 'nb pb th thr thc tc tcr tcc',
  heading: 's d qa sp',
  /** A paragraph that is not Scripture: names of the book, introductions, parallel passages, remarks. */
  matter: `id ide usfm sts rem h toc toca mt mte ms mr sr r sd cl cp cd lit periph restore
    imt imte is ip ipi ipc im imi ipq imq ipr iq ib ili iot io iex ie`,
  /** Left out up to its closing marker: footnotes, cross references, figures, other numberings. */
  aside: 'f fe ef x ex fig va vp ca rq fm cat esb',
  /** Marks words that stay as they are. */
  style: `add addpn bk dc k nd ord pn png qac qs qt sig sls tl wj em bd it bdit no sc sup
    w wg wh wa rb pro jmp ref ndx ior iqt xt lik liv litl ts`,
} as const;

export type Family = keyof typeof FAMILIES;

const FAMILY_OF = new Map(
  Object.entries(FAMILIES).flatMap(([family, names]) => names.split(/\s+/).map((name) => [name, family as Family])),
);

/** A fault in a USFM file, `at` characters into it. */
export class UsfmError extends Error {
  constructor(
    message: string,
    readonly at: number,
  ) {
    super(message);
  }
}

/** A marker, and the text from it to the next. */
export interface Marked {
  name: string;
  family: Family;
  text: string;
  at: number;
}

/** The space after an opening marker belongs to it. A milestone, as in `\qt-s |who="Paul"\*`, ends with a bare `\*`. */
const MARKED = /\\\+?([a-z]*)(?:\d+(?:-\d+)?)?(?:-[se])?(?:(\*)|\s?)([^\\]*)/gi;

/** A chapter's markers in order, without its asides or the attributes of its words. */
export function* markersOf(usfm: string): Generator<Marked> {
  let aside: { name: string; at: number } | undefined;
  for (const { 1: name = '', 2: closes, 3: text = '', index: at } of usfm.matchAll(MARKED)) {
    // Names that begin with z are a publisher's own.
    const family = closes || name.startsWith('z') ? 'style' : FAMILY_OF.get(name);
    if (aside) {
      if (family === 'verse' || (name === aside.name && !closes)) break;
      if (name !== aside.name && name !== 'esbe') continue;
      // In print, a note's mark can be all that parts two sentences.
      const gap = /[.,;:!?”]/.test(usfm.charAt(aside.at - 1)) && /^\p{L}/u.test(text) ? ' ' : '';
      aside = undefined;
      yield { name, family: 'style', text: gap + text, at };
    } else if (!family) throw new UsfmError(`\\${name} is not a USFM marker that can stand here.`, at);
    else if (family === 'aside') aside = { name, at };
    else yield { name, family, text: family === 'style' && !closes ? text.replace(/\|[^]*/, '') : text, at };
  }
  if (aside) throw new UsfmError(`\\${aside.name} is never closed.`, aside.at);
}
