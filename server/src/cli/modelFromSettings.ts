import { createModel } from '../model/createModel';
import type { LanguageModel } from '../model/languageModel';
import type { Settings } from '../platform/settings';
import { tell } from '../platform/terminal';

export function modelFromSettings(settings: Settings): LanguageModel {
  const choice = {
    model: settings.LLM_MODEL,
    baseUrl: settings.LLM_BASE_URL,
    apiKey: settings.LLM_API_KEY,
    threads: settings.LLM_THREADS,
    concurrency: settings.LLM_CONCURRENCY,
  };
  return createModel(choice, tell);
}
