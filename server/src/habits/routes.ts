import type { Context } from '../context';
import type { App } from '../http/app-type';

export function habitRoutes(app: App, ctx: Context): void {
  void [app, ctx];
}
