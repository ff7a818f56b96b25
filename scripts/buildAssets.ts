/** Usage: buildAssets [stage…]. Rebuilds the named stages, or all of the app's, where stale. */
import { ENGINE_PYTHON_DIRECTORY } from './assets/paths';
import { createStageRunner, type Stage } from './assets/stageRunner';
import { APP_STAGES, NAMED_STAGES } from './assets/stages';

function getStage(name: string): Stage {
  const stage = NAMED_STAGES.find((candidate) => candidate.name === name);
  if (!stage) {
    const names = NAMED_STAGES.map((candidate) => candidate.name).join(', ');
    throw new Error(`stage must be one of ${names}, got "${name}"`);
  }
  return stage;
}

// Python build scripts import the engine's package.
process.env.PYTHONPATH = ENGINE_PYTHON_DIRECTORY;

const stageNames = process.argv.slice(2);
const updateStage = createStageRunner('generated/stamps', (stage, durationMs) => {
  console.log(`Built ${stage.name} in ${(durationMs / 1000).toFixed(1)} s`);
});

for (const stage of stageNames.length > 0 ? stageNames.map(getStage) : APP_STAGES) {
  updateStage(stage).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
