import type { Context } from '../context';
import type { App } from '../http/app-type';

export function moderationRoutes(app: App, ctx: Context): void {
  void [app, ctx];
}
