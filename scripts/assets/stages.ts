import { ENGINE_PYTHON_DIRECTORY, GENERATED_FILES, VENV_PYTHON } from './paths';
import type { Stage } from './stageRunner';

const PYODIDE_MANIFEST = 'node_modules/pyodide/package.json';
const ENGINE_DIRECTORY = 'src/services/engine';
const SNAPSHOT_MODULE = 'scripts/assets/snapshot.ts';

/** A stage that runs one TypeScript or Python script, which is also one of its inputs. */
function createScriptStage(script: string, stage: Omit<Stage, 'commands'>): Stage {
  return {
    ...stage,
    inputs: [script, ...stage.inputs],
    commands: [
      script.endsWith('.py')
        ? [VENV_PYTHON, script, ...stage.outputs]
        : [process.execPath, '--import', 'tsx', script],
    ],
  };
}

function createPipCommand(requirementsFile: string): [string, ...string[]] {
  const options = ['--quiet', '--disable-pip-version-check', '--require-hashes'];
  return [VENV_PYTHON, '-m', 'pip', 'install', ...options, '--requirement', requirementsFile];
}

const pythonPackages: Stage = {
  name: 'python-packages',
  dependencies: [],
  inputs: ['requirements.txt'],
  outputs: [VENV_PYTHON],
  commands: [
    // With the system's packages visible, pip reuses a matching SymPy and needs no network.
    ['python3', '-m', 'venv', '--system-site-packages', '.venv'],
    createPipCommand('requirements.txt'),
  ],
};

const pythonTools: Stage = {
  name: 'python-tools',
  dependencies: [pythonPackages],
  inputs: ['requirements-dev.txt'],
  outputs: [],
  commands: [createPipCommand('requirements-dev.txt')],
};

const sympyNames = createScriptStage('scripts/assets/list_sympy_names.py', {
  name: 'sympy-names',
  dependencies: [pythonPackages],
  inputs: [`${ENGINE_PYTHON_DIRECTORY}/termwise_engine/names.py`],
  outputs: [GENERATED_FILES.sympyNames, GENERATED_FILES.sympyMethodNames],
});

const functionCatalog = createScriptStage('scripts/assets/build_function_catalog.py', {
  name: 'function-catalog',
  dependencies: [sympyNames],
  inputs: ['scripts/assets/function_catalog', ENGINE_PYTHON_DIRECTORY],
  outputs: [GENERATED_FILES.functionCatalog],
});

const mathjax = createScriptStage('scripts/assets/buildMathjax.ts', {
  name: 'mathjax',
  dependencies: [],
  inputs: ['node_modules/@mathjax/src/package.json'],
  outputs: [GENERATED_FILES.mathjax],
});

const libraryArchive = createScriptStage('scripts/assets/buildLibraryArchive.ts', {
  name: 'library-archive',
  dependencies: [pythonPackages],
  inputs: [SNAPSHOT_MODULE, 'scripts/assets/compile_libraries.py', PYODIDE_MANIFEST],
  outputs: [GENERATED_FILES.libraryArchive],
});

const librarySnapshot = createScriptStage('scripts/assets/buildLibrarySnapshot.ts', {
  name: 'library-snapshot',
  dependencies: [libraryArchive],
  inputs: [SNAPSHOT_MODULE, 'scripts/assets/preload_libraries.py'],
  outputs: [GENERATED_FILES.librarySnapshot, GENERATED_FILES.lazyModuleArchive],
});

const engineSnapshot = createScriptStage('scripts/assets/buildEngineSnapshot.ts', {
  name: 'engine-snapshot',
  dependencies: [librarySnapshot],
  inputs: [ENGINE_PYTHON_DIRECTORY, 'scripts/assets/preload_engine.py'],
  outputs: [GENERATED_FILES.engineSnapshot],
});

const workerScript = createScriptStage('scripts/assets/buildWorkerScript.ts', {
  name: 'worker-script',
  dependencies: [],
  inputs: [
    `${ENGINE_DIRECTORY}/worker`,
    'src/utils/releaseBuffer.ts',
    'scripts/assets/bundleScript.ts',
    PYODIDE_MANIFEST,
  ],
  outputs: [GENERATED_FILES.workerScript],
});

const enginePage = createScriptStage('scripts/assets/buildEnginePage.ts', {
  name: 'engine-page',
  dependencies: [engineSnapshot, workerScript],
  inputs: [`${ENGINE_DIRECTORY}/page`],
  outputs: [GENERATED_FILES.enginePage],
});

const licenses = createScriptStage('scripts/assets/buildLicenses.ts', {
  name: 'licenses',
  dependencies: [pythonPackages],
  inputs: ['package-lock.json'],
  outputs: [GENERATED_FILES.licenses],
});

/** Everything that the app imports from generated/. */
export const APP_STAGES: readonly Stage[] = [
  sympyNames,
  functionCatalog,
  mathjax,
  enginePage,
  licenses,
];

/** The stages that can be named on the command line. */
export const NAMED_STAGES: readonly Stage[] = [
  ...APP_STAGES,
  engineSnapshot,
  workerScript,
  pythonTools,
];
