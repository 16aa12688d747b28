import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { filesIn, IOS_FOLDER, KOTLIN_FOLDER, textOf } from './tools';

function kotlinFaults(node: Node): number[] {
  if (node.isError || node.isMissing) {
    return [node.startPosition.row + 1];
  }
  return node.children.flatMap(kotlinFaults);
}

function swiftFaults(node: SgNode): number[] {
  // Where a token is missing, the parser puts in an empty one.
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(swiftFaults);
}

export async function checkKotlinSyntax() {
  await Parser.init();
  const grammar =
    require.resolve('@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm');
  const parser = new Parser().setLanguage(await Language.load(grammar));
  for (const file of filesIn(KOTLIN_FOLDER, '.kt')) {
    const { rootNode } = parser.parse(textOf(file))!;
    assert.ok(!rootNode.hasError, `${file}:${kotlinFaults(rootNode)}`);
  }
}

export function checkSwiftSyntax() {
  registerDynamicLanguage({ swift });
  for (const file of filesIn(IOS_FOLDER, '.swift')) {
    const lines = swiftFaults(parse('swift', textOf(file)).root());
    assert.ok(lines.length === 0, `${file}:${lines}`);
  }
}
