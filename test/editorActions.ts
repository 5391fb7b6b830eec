import { EDITOR_SESSION } from './factories/editorContent';
import { renderApp } from './renderApp';

export function openEditor(path = '') {
  return renderApp({ url: `/editor${path}`, session: EDITOR_SESSION });
}
