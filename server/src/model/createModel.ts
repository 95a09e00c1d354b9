import { createEmbeddedModel } from './embedded/embeddedModel';
import type { LanguageModel } from './languageModel';
import { createRemoteModel } from './remote/remoteModel';
import type { ModelSettings, Terminal } from './settings';

/** Returns at once; the model downloads, loads or connects in the background. */
export function createModel(settings: ModelSettings, terminal: Terminal): LanguageModel {
  const { baseUrl } = settings;
  return baseUrl
    ? createRemoteModel({ ...settings, baseUrl }, terminal)
    : createEmbeddedModel(settings, terminal);
}
