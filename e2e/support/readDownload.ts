import { readFile } from 'node:fs/promises';

/** Runs `startDownload`, and returns the file that the preview's share sheet downloads. */
export async function readDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}
