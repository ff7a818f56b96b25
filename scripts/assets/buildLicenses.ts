/** Collects the licence of every third-party component that the app can ship. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { GENERATED_FILES, VENV_PYTHON } from './paths';
import { LIBRARY_NAMES } from './pythonPackages';

interface LicenseEntry {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

interface LockedPackage {
  readonly dev?: boolean;
  readonly devOptional?: boolean;
  readonly optional?: boolean;
  readonly link?: boolean;
}

/** Development dependencies whose code the asset build copies into generated/. */
const BUNDLED_PACKAGE_NAMES = ['pyodide', '@mathjax/src', '@mathjax/mathjax-tex-font'];

const PYTHON_ENTRY: LicenseEntry = {
  name: 'Python',
  license: 'PSF-2.0',
  text: 'Copyright © Python Software Foundation. Included through Pyodide, under the licence at https://docs.python.org/3/license.html',
};

function readPythonEntry(name: string): LicenseEntry {
  const program = [
    'from importlib.metadata import distribution',
    `files = distribution("${name}").files`,
    'print(next(file for file in files if file.name == "LICENSE").read_text())',
  ].join('\n');
  const text = execFileSync(VENV_PYTHON, ['-c', program], { encoding: 'utf8' }).trim();
  return { name, license: 'BSD-3-Clause', text };
}

function readPackageEntry(directory: string): LicenseEntry {
  const { name, license = 'See text' } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as { name: string; license?: string };
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8').trim());
  const reference = `Licensed under ${license}. The source is available as the npm package ${name}.`;
  return { name, license, text: texts.join('\n\n') || reference };
}

function listProductionDirectories(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, LockedPackage>;
  };
  return Object.entries(packages)
    .filter(([, { dev, devOptional, optional, link }]) => !(dev || devOptional || optional || link))
    .map(([directory]) => directory)
    .filter((directory) => directory.startsWith('node_modules/'));
}

const packageEntries = [
  ...BUNDLED_PACKAGE_NAMES.map((name) => path.join('node_modules', name)),
  ...listProductionDirectories(),
].map(readPackageEntry);
const entries = [...LIBRARY_NAMES.map(readPythonEntry), PYTHON_ENTRY, ...packageEntries];
const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

writeFileSync(GENERATED_FILES.licenses, JSON.stringify([...entriesByName.values()]));
