import type { ScreenshotReading } from '@couple-verdict/contract';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../../../../e2e/support/chromium';
import type { Client, Reply } from '../client';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

export async function upload(
  { url, tokens }: Client,
  images: Uint8Array[],
  headers: Record<string, string> = {},
): Promise<Reply<ScreenshotReading>> {
  const body = new FormData();
  for (const image of images) body.append('images', new Blob([new Uint8Array(image)]), 'image.png');
  const response = await fetch(`${url}/exhibits/read`, {
    method: 'POST',
    body,
    headers: { ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }), ...headers },
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
