/** MathJax's input nodes, less the work for MathML features that no notation uses. */
import type {
  AbstractMmlNode,
  AbstractMmlTokenNode,
  AttributeList,
  MmlNode,
} from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import type { PropertyList } from '@mathjax/src/js/core/Tree/Node.js';

import { MmlFactory } from '../../../generated/mathjax';

/** Tokens that hold their text in `TEXT_PROPERTY`, which saves a child node and its wrapper. */
export const LEAF_KINDS: ReadonlySet<string> = new Set(['mi', 'mn']);
export const TEXT_PROPERTY = 'text';

/** Elements whose layout depends on no inherited attribute, only on the TeX style. */
const GROUPING_KINDS = ['mrow', 'inferredMrow', 'msub', 'msup', 'msubsup'];

/** MathJax's own type for these classes hides the members that a subclass needs. */
type NodeClass<Node> = new (factory: unknown, ...args: unknown[]) => Node;

const NO_ATTRIBUTES: AttributeList = {};

function createLeafClass(Base: NodeClass<AbstractMmlTokenNode>): typeof Base {
  return class extends Base {
    override getText(): string {
      return this.properties[TEXT_PROPERTY] as string;
    }

    override setInheritedAttributes(
      _attributes: AttributeList,
      isDisplay: boolean,
      level: number,
    ): void {
      super.setInheritedAttributes(NO_ATTRIBUTES, isDisplay, level);
    }
  };
}

function createGroupingClass(Base: NodeClass<AbstractMmlNode>): typeof Base {
  return class extends Base {
    private hasOperatorCore: boolean | null = null;

    /** MathJax searches the subtree at each of many reads, but the subtree does not change. */
    override get isEmbellished(): boolean {
      return (this.hasOperatorCore ??= super.isEmbellished);
    }

    override setInheritedAttributes(
      attributes: AttributeList,
      isDisplay: boolean,
      level: number,
      isCramped: boolean,
    ): void {
      this.attributes.setInherited('displaystyle', isDisplay);
      this.attributes.setInherited('scriptlevel', level);
      if (isCramped) this.setProperty('texprimestyle', true);
      this.setChildInheritedAttributes(attributes, isDisplay, level, isCramped);
    }
  };
}

export class NodeFactory extends MmlFactory {
  constructor() {
    super();
    for (const kind of LEAF_KINDS) {
      const Base = this.getNodeClass(kind) as NodeClass<AbstractMmlTokenNode>;
      this.setNodeClass(kind, createLeafClass(Base));
    }
    for (const kind of GROUPING_KINDS) {
      const Base = this.getNodeClass(kind) as NodeClass<AbstractMmlNode>;
      this.setNodeClass(kind, createGroupingClass(Base));
    }
  }

  /** The default one spreads its arguments twice. */
  override create(kind: string, attributes?: PropertyList, children?: MmlNode[]): MmlNode {
    return new (this.getNodeClass(kind))(this, attributes, children);
  }

  /** Tests against MathJax's own classes, among which an `msup` is also an `msubsup`. */
  override nodeIsKind(node: MmlNode, kind: string): boolean {
    return node instanceof MmlFactory.defaultNodes[kind]!;
  }
}
