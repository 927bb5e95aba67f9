import { newNoteSchema, noteDeletionSchema, noteEditSchema, noteSchema } from '@mens-social/core/notes/schemas';
import { idSchema, pageQuerySchema, pageSchema } from '@mens-social/core/wire';
import { z } from 'zod';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { changeNote, createNote, deleteNote, listNotes, readNote } from './service';

const params = z.object({ id: idSchema });
const response = { 200: noteSchema };

export function noteRoutes(app: App, ctx: Context): void {
  app.get(
    '/notes',
    {
      schema: {
        summary: 'His notes, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(noteSchema) },
      },
    },
    ({ user, query }) => listNotes(ctx, user.id, query.cursor),
  );

  app.post('/notes', { schema: { summary: 'Write a note', body: newNoteSchema, response } }, ({ user, body }) =>
    createNote(ctx, user, body),
  );

  app.get('/notes/:id', { schema: { summary: 'One of his notes', params, response } }, ({ user, params }) =>
    readNote(ctx, user.id, params.id),
  );

  app.patch(
    '/notes/:id',
    { schema: { summary: 'Edit a note; in each field the later edit wins', params, body: noteEditSchema, response } },
    ({ user, params, body }) => changeNote(ctx, user, params.id, body),
  );

  app.delete(
    '/notes/:id',
    {
      schema: {
        summary: 'Delete a note, unless its text was edited after `updatedAt`',
        params,
        querystring: noteDeletionSchema,
        body: noteDeletionSchema,
        response,
      },
    },
    ({ user, params, query, body }) => deleteNote(ctx, user, params.id, body.updatedAt ?? query.updatedAt),
  );
}
