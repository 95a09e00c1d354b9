import { execSync } from 'node:child_process';
import { findChromium } from './chromium';

// Playwright skips the download when it already has its own.
if (!findChromium()) execSync('npx playwright install --only-shell chromium', { stdio: 'inherit' });
