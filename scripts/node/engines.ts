import { transformSync } from '@babel/core';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { findChromium } from './find-chromium';

const HERMES_BINARIES: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const HERMES_BINARY = HERMES_BINARIES[`${process.platform}-${process.arch}`];

/** `hermes-engine-cli` has no VM for Linux or Windows on Arm. */
export const HAS_HERMES = HERMES_BINARY !== undefined;

/** Bundles a script that passes `input` to the `main` export of `entryFile` and stores the JSON result in `output`. */
export function bundleScript(entryFile: string, input: unknown): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryFile],
    bundle: true,
    write: false,
    globalName: 'entry',
    target: 'es2020',
  });
  const inputLiteral = JSON.stringify(JSON.stringify(input));
  return `'use strict';\n${outputFiles[0].text}\nvar output = JSON.stringify(entry.main(JSON.parse(${inputLiteral})));\n`;
}

function executeScript<Output>(executable: string, flags: string[], script: string): Output {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'engine-'));
  try {
    const file = join(temporaryDirectory, 'script.js');
    writeFileSync(file, script);
    return JSON.parse(execFileSync(executable, [...flags, file], { encoding: 'utf8', maxBuffer: Infinity }));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

export function runOnNode<Output>(script: string): Output {
  return executeScript(process.execPath, ['--expose-gc'], `${script}console.log(output);`);
}

/** Transpiles classes and block scoping first, because the Hermes 0.12 VM supports neither. */
export function runOnHermes<Output>(script: string): Output {
  const transpiled = transformSync(script, {
    configFile: false,
    compact: true,
    sourceType: 'script',
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  });
  const executable = resolve(`node_modules/hermes-engine-cli/${HERMES_BINARY}`);
  return executeScript(executable, ['-O', '-w'], `${transpiled?.code}\nprint(output);`);
}

export async function runInChromium<Output>(script: string): Promise<Output> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    return JSON.parse(await page.evaluate(`(() => {${script}return output;})()`));
  } finally {
    await browser.close();
  }
}
