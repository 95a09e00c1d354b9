import { execSync } from 'node:child_process';

/** Runs npm on this checkout, even when the npm that started us is installing globally. */
export function npm(command, variables) {
  const env = {
    ...process.env,
    ...variables,
    npm_config_global: 'false',
    npm_config_location: 'project',
  };
  // npm reads the output of `pack` from stdout, so progress goes to stderr.
  execSync(`npm ${command}`, { env, stdio: ['ignore', process.stderr, process.stderr] });
}
