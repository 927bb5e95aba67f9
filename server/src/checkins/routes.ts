import type { Context } from '../context';
import type { App } from '../http/app-type';

export function checkInRoutes(app: App, ctx: Context): void {
  void [app, ctx];
}
