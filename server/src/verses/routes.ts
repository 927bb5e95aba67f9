import type { Context } from '../context';
import type { App } from '../http/app-type';

export function verseRoutes(app: App, ctx: Context): void {
  void [app, ctx];
}
