import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse as parseSyntaxTree, registerDynamicLanguage } from '@ast-grep/napi';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';

registerDynamicLanguage({ kotlin, swift });

/** tree-sitter recovers from an error with an ERROR node, or with an empty leaf for a missing token. */
function listInvalidNodes(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [node];
  }
  return node.children().flatMap(listInvalidNodes);
}

function findSourceError(language, text) {
  const [invalidNode] = listInvalidNodes(parseSyntaxTree(language, text).root());
  return invalidNode && `line=${invalidNode.range().start.line + 1}`;
}

function findXmlError(text) {
  const result = XMLValidator.validate(text);
  return result === true ? undefined : `line=${result.err.line}, ${result.err.msg}`;
}

function findParserError(parseText, text) {
  try {
    parseText(text);
    return undefined;
  } catch (error) {
    return error.message;
  }
}

/** Returns `undefined` for valid text, and for an `extension` that has no parser. */
export function findSyntaxError(extension, text) {
  switch (extension) {
    case '.kt':
      return findSourceError('kotlin', text);
    case '.swift':
      return findSourceError('swift', text);
    case '.json':
      return findParserError(JSON.parse, text);
    case '.pbxproj':
      return findParserError(parseXcodeProject, text);
    case '.plist':
    case '.storyboard':
    case '.svg':
    case '.xcprivacy':
    case '.xcscheme':
    case '.xml':
      return findXmlError(text);
    default:
      return undefined;
  }
}
