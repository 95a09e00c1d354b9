import { E5 } from './e5';
import type { Recipe } from './recipe';
import { SMOL_LM3 } from './smolLm3';

const RECIPES: Recipe[] = [SMOL_LM3, E5];

/** The recipe for an `hf:` address whose makers publish no GGUF file. */
export function recipeFor(address: string): Recipe | undefined {
  return RECIPES.find(({ repository }) => address === `hf:${repository}`);
}
