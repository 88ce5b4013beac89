import { execFile, execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { chromium } from '@playwright/test';
import Papa from 'papaparse';
import { expect } from 'vitest';

import { chromiumPath } from '../../../../e2e/support/chromium';

/** Debian's own Python is the one that has its openpyxl. */
const PYTHON = '/usr/bin/python3';
const WORKBOOK_SCRIPT = fileURLToPath(new URL('read_workbook.py', import.meta.url));

const piped = (command, args, input) =>
  execFileSync(command, args, { input, encoding: 'utf8', maxBuffer: 1 << 28 });

export function readCsv(bytes, delimiter = ',') {
  const { data, errors } = Papa.parse(bytes.toString(), { delimiter, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

export const readWithOpenpyxl = bytes => JSON.parse(piped(PYTHON, [WORKBOOK_SCRIPT], bytes));

/** The text of each page. */
export const readPdf = (bytes, mode = '-layout') =>
  piped('pdftotext', [mode, '-', '-'], bytes).split('\f').slice(0, -1);

/** The first page's width and height, in whole millimetres. */
export const paperOf = bytes =>
  /Page size: +([\d.]+) x ([\d.]+)/
    .exec(piped('pdfinfo', ['-'], bytes))
    .slice(1)
    .map(points => Math.round((points * 25.4) / 72));

/** Has LibreOffice open the files and save them in another form. Gives the results by name. */
export async function convertWithLibreOffice(files, target, ...options) {
  const folder = await mkdtemp(join(tmpdir(), 'clinic-crm-office-'));
  try {
    for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    const args = [profile, '--headless', ...options, '--convert-to', target, '--outdir', 'out'];
    await promisify(execFile)('soffice', [...args, ...Object.keys(files)], {
      cwd: folder,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    });
    const names = await readdir(join(folder, 'out'));
    const read = async name => [name, await readFile(join(folder, 'out', name))];
    return Object.fromEntries(await Promise.all(names.map(read)));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Every sheet as CSV, with its cells as they are shown. */
export const SHOWN_CELLS = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true,,,-1';

/** Runs in the page: whatever reaches into a footer, or out of its own box. */
function misfits() {
  const tooLow = [...document.querySelectorAll('footer')].filter(
    footer =>
      footer.previousElementSibling.getBoundingClientRect().bottom >
      footer.getBoundingClientRect().top
  );
  const tooWide = [...document.querySelectorAll('td, th, p, h1, h2, .card, .page')].filter(
    box => box.scrollWidth > box.clientWidth + 1
  );
  return [...tooLow, ...tooWide].map(box => box.outerHTML.slice(0, 200));
}

export async function openPrinter() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  return {
    page,
    close: () => browser.close(),
    /** Fails if anything overflows, or if Chromium breaks pages elsewhere than the layout does. */
    async print(html, mode) {
      await page.setContent(html);
      expect(await page.evaluate(misfits)).toEqual([]);
      const pages = readPdf(await page.pdf({ preferCSSPageSize: true }), mode);
      expect(pages).toHaveLength(await page.locator('.page').count());
      return pages;
    },
  };
}
