import { relative } from "node:path";
import ts from "typescript";
import { resolveFromRoot, ROOT_DIRECTORY } from "../../scripts/paths";

function listDescendants(node, descendants = []) {
  descendants.push(node);
  node.forEachChild((child) => void listDescendants(child, descendants));
  return descendants;
}

export function listReturnedExpressions(declaration) {
  if (!ts.isBlock(declaration.body)) return [declaration.body];
  return listDescendants(declaration.body)
    .filter((node) => ts.isReturnStatement(node) && node.expression)
    .map((statement) => statement.expression);
}

export function formatLocation(node) {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${relative(ROOT_DIRECTORY, file.fileName)}:${line + 1}`;
}

/** Parses the source files in `directories`, without their npm dependencies. */
export function parseSources(directories) {
  const paths = directories.flatMap((directory) =>
    ts.sys.readDirectory(resolveFromRoot(directory), [".ts", ".tsx"], ["**/*.test.*"]),
  );
  const program = ts.createProgram(paths, { noResolve: true, noLib: true, types: [] });
  const checker = program.getTypeChecker();
  return {
    nodes: program.getSourceFiles().flatMap((file) => listDescendants(file)),
    /** Returns the declaration of `identifier`, following imports. */
    findDeclaration(identifier) {
      const symbol = checker.getSymbolAtLocation(identifier);
      const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
      return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
    },
    /** Returns the values that the type of `expression` allows. Throws unless they are literals. */
    listStringValues(expression) {
      const type = checker.getTypeAtLocation(expression);
      const members = type.isUnion() ? type.types : [type];
      if (members.every((member) => member.isStringLiteral())) {
        return members.map((member) => member.value);
      }
      throw new Error(`${formatLocation(expression)}: expected a string literal type.`);
    },
  };
}
