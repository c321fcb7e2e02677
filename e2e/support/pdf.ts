import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { type Page, test } from '@playwright/test';

/** Runs `startDownload` and returns the path of the file. The preview downloads what a phone would share. */
export async function waitForDownload(page: Page, startDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return download.path();
}

/** Returns the text of all pages, with each run of white space as one space. */
export function extractPdfText(pdfPath: string) {
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ');
}

/** Writes one page to screenshots/<variant>/<name>.png. */
export function capturePdfPage(pdfPath: string, name: string, pageNumber = 1) {
  const outputDirectory = `screenshots/${test.info().project.name.replace('screenshots-', '')}`;
  mkdirSync(outputDirectory, { recursive: true });
  const options = ['-png', '-singlefile', '-r', '110', '-f', String(pageNumber)];
  execFileSync('pdftoppm', [...options, pdfPath, `${outputDirectory}/${name}`]);
}
