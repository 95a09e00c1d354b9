import { AiFailed, type LanguageModel } from '../src/model/languageModel';
import { modelFromSettings } from '../src/cli/modelFromSettings';
import { readSettings } from '../src/platform/settings';
import { OperatorError } from '../src/platform/terminal';

/** Runs `work` on the model that the LLM_ settings name, and closes the model afterwards. */
export async function withRealModel(work: (model: LanguageModel) => Promise<void>): Promise<void> {
  const model = modelFromSettings(readSettings(process.env));
  try {
    await model.ready();
    await work(model);
  } catch (error) {
    throw error instanceof AiFailed ? new OperatorError(error.message) : error;
  } finally {
    await model.close();
  }
}
