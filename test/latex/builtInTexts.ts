/**
 * Labels are written all over the TypeScript and the Python, many of them around a formula. So this
 * takes every string literal of the code that can make a label, a remark or a verdict.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const ROOT = path.join(__dirname, '../..');

/** Code that reads, draws or speaks text, and writes none into a step. */
const UNRELATED_PATTERN =
  /\.test\.|^lib\/(export|expression(?!\/units)|input|plot|speech|typeset|typing)\/|^components\/|^services\/(sharing|storage)\//;

const PYTHON_LITERALS_SCRIPT = `
import ast, json, sys
trees = [ast.parse(open(name, encoding="utf-8").read()) for name in sys.argv[1:]]
nodes = [node for tree in trees for node in ast.walk(tree)]
docstrings = {id(node.value) for node in nodes if isinstance(node, ast.Expr)}
literals = [node for node in nodes if isinstance(node, ast.Constant) and id(node) not in docstrings]
print(json.dumps([node.value for node in literals if isinstance(node.value, str)]))`;

function listSourceFiles(extension: string): string[] {
  return readdirSync(path.join(ROOT, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension) && !UNRELATED_PATTERN.test(name))
    .map((name) => path.join(ROOT, 'src', name));
}

function listTypeScriptLiterals(fileName: string): string[] {
  const literals: string[] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isImportDeclaration(node)) return;
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) literals.push(node.text);
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, readFileSync(fileName, 'utf8'), ts.ScriptTarget.Latest));
  return literals;
}

function listPythonLiterals(fileNames: readonly string[]): string[] {
  const python = path.join(ROOT, '.venv/bin/python');
  const args = ['-c', PYTHON_LITERALS_SCRIPT, ...fileNames];
  return JSON.parse(execFileSync(python, args, { encoding: 'utf8' }));
}

export function listBuiltInTexts(): string[] {
  const literals = [
    ...listSourceFiles('.ts').flatMap(listTypeScriptLiterals),
    ...listPythonLiterals(listSourceFiles('.py')),
  ];
  return [...new Set(literals)].filter((text) => text.trim() !== '');
}
