import { deepStrictEqual } from 'node:assert';
import { z } from 'zod';
import { invalid } from '../errors';
import type { App } from './app-type';

/** The sentence for a rule whose schema has none of its own. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (!issue.path?.length) return 'The request does not have the expected shape.';
  const field = `The field "${z.core.toDotPath(issue.path).slice(0, 60)}"`;
  if (issue.input === undefined) return `${field} is missing.`;
  if (issue.code === 'too_big') return `${field} is over its limit of ${issue.maximum}.`;
  if (issue.code === 'too_small') return `${field} is under its minimum of ${issue.minimum}.`;
  return `${field} is not valid.`;
}

function checkedJson(schema: z.ZodType, data: unknown): string {
  const json = JSON.stringify(data);
  if (json !== undefined) deepStrictEqual(JSON.parse(json), schema.parse(JSON.parse(json)));
  return json;
}

/**
 * Requests are validated by their zod schemas. Responses are typed by theirs and sent as they are, which is several
 * times faster than parsing them; with `checkResponses` one that strays from its schema, even by a field, is an error.
 */
export function applySchemas(app: App, checkResponses: boolean): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = schema.safeParse(input ?? {}, { error: describeIssue });
    if (result.success) return { value: result.data };
    return { error: invalid(result.error.issues[0]?.message ?? 'The request is not valid.') };
  });

  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (data: unknown) =>
        checkResponses ? checkedJson(schema, data) : JSON.stringify(data),
  );

  // Many clients name JSON as the content type of a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
  // And axios names a form.
  app.addContentTypeParser<string>('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
    done(body === '' ? null : invalid('Send the request as JSON, with the content type application/json.'), undefined),
  );
}
