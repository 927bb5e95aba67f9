import { assignIncrementingIds, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from 'obscenity';
import { RefusalError } from '../errors';
import type { App } from '../http/app-type';

/**
 * Slurs alone. The library's own list also refuses the words of Scripture and of a frank confession.
 * `|` is the edge of a word and `[ ]` an optional letter. Doubled letters count as one, except b, e, g, l, o and s.
 */
const SLURS = `
  nigger  |nigga[h][s][z]|  |sandnigga  |niglet  |jig[g]aboo  |darkie[s]|  |porch[ ]monkey  africoon
  faggot  |faggit  |fag[s]|  |faggy|  |dyke[s]|  |trany|  |tranies|  |shemale[s]|
  |kike[s]|  |yid[s]|  |raghead  |towelhead  |paki[s]|  |chink[s]|  |ching[ ]chong|  |gook[s]|  |ziperhead
  |spic[s]|  |wetback  |beaner[s]|  |wop[s]|  |retard[s]|  |retarded|`;

const INNOCENT = ['snigger', 'chink in', 'chinks in', 'chink of', 'chinks of', 'spic and span', 'spic-and', 'van dyke'];
/** Real men's names, when they are written as names. */
const NAMES = ['Dyke', 'Dykes', 'Kike'];

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SPELLED_OUT = /\b\w(?:[ .*-]\w\b){3,}/g;
/** Inside a word such marks may stand for letters, so the matcher would read "word!" as "wordi". */
const MARKS_AT_EDGE = /_|(?<![a-z])[!|(]|[!|(](?![a-z])/gi;

/** Answers a function that finds the first slur in a text. */
export function slurFinder(): (text: string) => string | undefined {
  const matcher = new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(
      SLURS.trim()
        .split(/\s{2,}/)
        .map(parseRawPattern),
    ),
    whitelistedTerms: INNOCENT,
    ...englishRecommendedTransformers,
  });
  return (text) => {
    const plain = text
      .replace(INVISIBLE, '')
      .replace(SPELLED_OUT, (letters) => letters.replace(/\W/g, ''))
      .replace(MARKS_AT_EDGE, ' ');
    return matcher
      .getAllMatches(plain, true)
      .map(({ startIndex, endIndex }) => plain.slice(startIndex, endIndex + 1))
      .find((word) => !NAMES.includes(word) && !/^\D?\d+$/.test(word));
  };
}

/** The calls that carry what other men see. The notebook, personal habits, reports and tickets are not among them. */
const SHARING_ROUTES = /^\/(groups|checkins)(\/|$)|^\/(auth\/signup|me)$/;
const SHARED_FIELDS = ['displayName', 'name', 'description', 'note', 'text'];

function sharedTexts(body: unknown): string[] {
  if (typeof body !== 'object' || body === null) return [];
  return Object.entries(body).flatMap(([field, value]) =>
    typeof value === 'string' && SHARED_FIELDS.includes(field) ? [value] : sharedTexts(value),
  );
}

/** Refuses a slur in any name or text that others would see, once the request has passed its schema. */
export function filterSharedText(app: App): void {
  const findSlur = slurFinder();
  app.addHook('preHandler', (request, _, done) => {
    if (!request.body) return done();
    const { url = '', schema } = request.routeOptions;
    const slur = schema?.body && SHARING_ROUTES.test(url) && sharedTexts(request.body).map(findSlur).find(Boolean);
    if (!slur) return done();
    done(new RefusalError(400, 'word_refused', `The word “${slur}” cannot be used where others will see it.`));
  });
}
