import { Eta } from 'eta';
import { resolveServerPath } from './serverPaths';

const eta = new Eta({ views: resolveServerPath('templates'), cache: true });

/** Renders templates/<name>.eta. `<%= %>` escapes HTML; `<%~ %>` is never used on user text. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
