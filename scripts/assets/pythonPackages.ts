import { execFileSync } from 'node:child_process';
import { VENV_PYTHON } from './paths';

/** The packages of requirements.txt. */
export const LIBRARY_NAMES = ['sympy', 'mpmath'] as const;

export function getPackageDirectory(name: string): string {
  const program = `import ${name}; print(${name}.__path__[0])`;
  return execFileSync(VENV_PYTHON, ['-c', program], { encoding: 'utf8' }).trim();
}
