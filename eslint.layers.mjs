import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Zones for `import/no-restricted-paths`. Rows go from the top down, and whatever is in `folder`
 * may import only from the rows below its own. What no row names stands above them all.
 */
export function layers(folder, rows) {
  const root = join(import.meta.dirname, folder);
  return readdirSync(root).map((name) => ({
    target: join(root, name),
    from: root,
    except: [name, ...rows.slice(rows.findIndex((row) => row.includes(name)) + 1).flat()],
    message: `Imports point down the layers of ${folder}, which eslint.config lists.`,
  }));
}
