import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { IOS, KOTLIN, filesIn, read } from './tools';

/** No grammar reads Objective-C++, so this drops the little C++ that ours holds. */
function withoutCpp(source: string): string {
  return source
    .replace(/^using namespace .*/gm, '')
    .replace(/<[^<>\n]*::[^<>\n]*>/g, '')
    .replace(/\w+::/g, '')
    .replaceAll(' &)', ')');
}

const GRAMMARS = dirname(require.resolve('tree-sitter-wasms/package.json'));
const LANGUAGES = [
  { grammar: 'swift', paths: filesIn(IOS, /\.swift$/), prepare: String },
  { grammar: 'objc', paths: filesIn(IOS, /\.mm$/), prepare: withoutCpp },
  { grammar: 'kotlin', paths: filesIn(KOTLIN, /\.kt$/), prepare: String },
];

function firstFault(node: Node): Node {
  const faulty = node.children.find(child => child?.hasError);
  return faulty ? firstFault(faulty) : node;
}

export async function checkSyntax(): Promise<string> {
  await Parser.init();
  const parser = new Parser();
  const faults: string[] = [];
  for (const { grammar, paths, prepare } of LANGUAGES) {
    parser.setLanguage(await Language.load(`${GRAMMARS}/out/tree-sitter-${grammar}.wasm`));
    for (const path of paths) {
      const root = parser.parse(prepare(read(path)))!.rootNode;
      if (root.hasError) {
        faults.push(`${path}:${firstFault(root).startPosition.row + 1} does not parse`);
      }
    }
  }
  assert(faults.length === 0, faults.join('\n'));
  return `parsed ${LANGUAGES.map(({ grammar, paths }) => `${paths.length} ${grammar}`).join(', ')}`;
}
