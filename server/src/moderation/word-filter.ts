import { assignIncrementingIds, englishRecommendedTransformers, parseRawPattern, RegExpMatcher } from 'obscenity';
import { RefusalError } from '../errors';
import type { App } from '../http/app-type';

/**
 * Words that are only ever slurs. One that also has an everyday meaning, or is a given name, is left to reports: a
 * cigarette, a sea wall, a gearbox, a gap in armour. The library's own list would also refuse Scripture and confession.
 * `|` is the edge of a word and `[ ]` an optional letter. Doubled letters count as one, except b, e, g, l, o and s.
 */
const SLURS = `
  nigger  |nigga[h][s][z]|  |sandnigga  |niglet  |jig[g]aboo  |darkie[s]|  |porch[ ]monkey  africoon
  faggot|  |faggit  |faggy|  |shemale[s]|  |yid[s]|  |raghead  |towelhead  |ziperhead  |beaner[s]|`;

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
    whitelistedTerms: ['snigger'],
    ...englishRecommendedTransformers,
  });
  return (text) => {
    const plain = text
      .replace(INVISIBLE, '')
      .replace(SPELLED_OUT, (letters) => letters.replace(/\W/g, ''))
      .replace(MARKS_AT_EDGE, ' ');
    const [match] = matcher.getAllMatches(plain, true);
    return match && plain.slice(match.startIndex, match.endIndex + 1);
  };
}

/** The calls that carry what other men see. The notebook, personal habits, reports and tickets are not among them. */
const SHARING_ROUTES = /^\/(groups|checkins)(\/|$)|^\/(auth\/signup|me)$/;
const SHARED_FIELDS = ['displayName', 'name', 'description', 'note', 'text', 'answer'];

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
