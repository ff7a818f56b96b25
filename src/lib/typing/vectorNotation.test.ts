import { readAsSource } from '../../../test/support/typedInput';
import { parseKeys } from '../../../test/support/typingFixtures';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { speakExpression } from '../speech/speakExpression';
import { printLatex } from '../typeset/printLatex';
import { applyKey, createRun, readRun } from './typingRun';
import { WHOLE_FORMULA } from './typingTarget';
import { parseInput } from '../input/parseInput';

const U = 'Matrix([[1], [2], [3]])';
const V = 'Matrix([[4], [5], [6]])';

describe('typed vectors', () => {
  it.each([
    ['[1,2,3] · [4,5,6]', `dot(${U}, ${V})`],
    ['(1,2,3) × (4,5,6)', `cross(${U}, ${V})`],
    ['‖[1,2,3]‖', `norm(${U})`],
    ['|(1,2,3)|', `norm(${U})`],
    ['|u⃗|', 'norm(u_vec)'],
    ['u⃗ := (1,2,3)', `u_vec := ${U}`],
    ['∇f', '∇(f)'],
    ['∇x^2 y + 1', '∇(x**2*y) + 1'],
    ['∇²(x + y)^3', '∇²((x + y)**3)'],
    ['∇^2 f', '∇²(f)'],
    ['∇·(1,2,3)', `∇·(${U})`],
    ['∇×[1,2,3]', `∇×(${U})`],
    ['∇×∇f', '∇×(∇(f))'],
    ['∇f · ∇g', 'dot(∇(f), ∇(g))'],
    ['f∇g', 'f*∇(g)'],
    [String.raw`\nabla \times \vec E`, '∇×(E_vec)'],
    ['∂u/∂t = ∇²u', 'Derivative(u⟨t, x, y, z⟩, t) = ∇²(u⟨t, x, y, z⟩)'],
  ])('reads %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['∇^3 f', '∇ can only be squared, as in ∇²f'],
    ['∇∇∇∇f', '∇ can be applied at most 3 times over'],
  ])('refuses %s', (input, message) => {
    expect(parseInput(input, new Set())).toMatchObject({ ok: false, error: { message } });
  });

  it('keeps a stored curl(F) an undefined function', () => {
    expect(parseSource('curl(F)').kind).toBe('undefinedCall');
  });
});

describe('vector keys', () => {
  it.each([
    ['3×1 1 , 2 , 3 → Cross_product 3×1 4 , 5 , 6', `cross(${U}, ${V})`],
    ['u Vector_arrow Dot_product v Vector_arrow', 'dot(u_vec, v_vec)'],
    ['Norm 3×1 1 , 2 , 3', `norm(${U})`],
    ['Gradient x Squared y → + 1', '∇(x**2*y) + 1'],
    ['Laplacian x y', '∇²(x*y)'],
    ['Divergence 3×1 1 , 2 , 3', `∇·(${U})`],
    ['Curl 1 , 2 , 3', `∇×(${U})`],
  ])('types %s as %s', (keys, expected) => {
    const run = createRun(parseSource('□'), WHOLE_FORMULA, []);
    const reading = readRun(parseKeys(keys).reduce(applyKey, run));
    expect(reading.ok ? printSource(reading.draft.expression) : reading.error).toBe(expected);
  });
});

describe.each([
  ['dot(u_vec, v_vec)', String.raw`\vec{u} \cdot \vec{v}`, 'u vector dot v vector'],
  ['cross(u_vec, v_vec)', String.raw`\vec{u} \times \vec{v}`, 'u vector cross v vector'],
  ['dot(u, v)', String.raw`\operatorname{dot}(u, v)`, 'u dot v'],
  ['∇(f)', String.raw`\nabla f`, 'the gradient of f'],
  ['∇×(F)', String.raw`\nabla \times F`, 'the curl of F'],
  ['∇²(x*y)', String.raw`\nabla^2(xy)`, 'the laplacian of x y, end laplacian'],
])('the notation of %s', (source, latex, speech) => {
  it('has its LaTeX', () => {
    expect(printLatex(parseSource(source))).toBe(latex);
  });

  it('is spoken', () => {
    expect(speakExpression(parseSource(source))).toBe(speech);
  });
});
