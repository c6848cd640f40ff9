import ts from "typescript";
import { formatLocation, listReturnedExpressions, parseSources } from "./sourceProgram";

const CLAUSE_NAMES = ["where", "orderBy"];
const COLLECTION_FUNCTION_NAMES = ["collection", "collectionGroup", "getCollection"];

function getCalleeName({ expression }) {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.text;
}

/** True for the last clause of an Admin SDK chain such as `.where(…).orderBy(…)`. */
function isLastChainedClause({ expression, parent }) {
  const isContinued =
    ts.isPropertyAccessExpression(parent) && CLAUSE_NAMES.includes(parent.name.text);
  return ts.isPropertyAccessExpression(expression) && !isContinued;
}

/** Returns each concatenation of one alternative from every element of `alternativesList`. */
function combineAlternatives(alternativesList) {
  return alternativesList.reduce((prefixes, suffixes) =>
    prefixes.flatMap((prefix) => suffixes.map((suffix) => [...prefix, ...suffix])),
  );
}

function evaluateClause(sources, call) {
  const [fieldArgument, optionArgument] = call.arguments;
  const isDocumentId = fieldArgument.getText().endsWith("documentId()");
  const fields = isDocumentId ? ["__name__"] : sources.listStringValues(fieldArgument);
  const options = optionArgument ? sources.listStringValues(optionArgument) : ["asc"];
  const optionName = getCalleeName(call) === "where" ? "operator" : "direction";
  return fields.flatMap((field) =>
    options.map((option) => [{ call, field, [optionName]: option }]),
  );
}

function evaluateCollection(sources, call) {
  const pathArgument = call.arguments.at(-1);
  const lastSegment = /(\w+)["`]$/.exec(pathArgument.getText())?.[1];
  if (!lastSegment) return evaluateExpression(sources, pathArgument);
  const queryScope = getCalleeName(call) === "collectionGroup" ? "COLLECTION_GROUP" : "COLLECTION";
  return [[{ collectionGroup: lastSegment, queryScope }]];
}

function evaluateCall(sources, call) {
  const name = getCalleeName(call);
  if (COLLECTION_FUNCTION_NAMES.includes(name)) return evaluateCollection(sources, call);
  if (name === "query") {
    return combineAlternatives(call.arguments.map((node) => evaluateExpression(sources, node)));
  }
  const clause = CLAUSE_NAMES.includes(name) ? evaluateClause(sources, call) : [[]];
  return combineAlternatives([evaluateExpression(sources, call.expression), clause]);
}

/** Returns the initializer of `name` in `createCollections`. */
function findSharedCollection({ nodes }, name) {
  return nodes.find(
    (node) =>
      ts.isPropertyAssignment(node) &&
      node.name.text === name &&
      ts.findAncestor(node, ts.isFunctionDeclaration)?.name.text === "createCollections",
  )?.initializer;
}

function listArguments(sources, parameter) {
  const index = parameter.parent.parameters.indexOf(parameter);
  return sources.nodes
    .filter((node) => ts.isCallExpression(node) && ts.isIdentifier(node.expression))
    .filter((call) => sources.findDeclaration(call.expression) === parameter.parent)
    .map((call) => call.arguments[index]);
}

/** Returns the nodes from which `node` can take its value. */
function listValueSources(sources, node) {
  if (ts.isIdentifier(node)) return [sources.findDeclaration(node)];
  if (ts.isVariableDeclaration(node)) return [node.initializer];
  if (ts.isParameter(node)) return listArguments(sources, node);
  if (ts.isFunctionLike(node)) return listReturnedExpressions(node);
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
  if (ts.isBindingElement(node)) return [findSharedCollection(sources, node.name.text)];
  if (ts.isPropertyAccessExpression(node)) {
    return [findSharedCollection(sources, node.name.text) ?? node.expression];
  }
  return [node.expression];
}

/** Returns the possible values of `node`, each as a list of query parts: a collection and clauses. */
function evaluateExpression(sources, node) {
  if (ts.isCallExpression(node)) return evaluateCall(sources, node);
  if (ts.isArrayLiteralExpression(node)) {
    const elements = node.elements.map((element) => evaluateExpression(sources, element));
    return combineAlternatives([[[]], ...elements]);
  }
  const valueSources = listValueSources(sources, node).filter(Boolean);
  if (valueSources.length === 0) return [[]];
  return valueSources.flatMap((valueSource) => evaluateExpression(sources, valueSource));
}

/**
 * Finds every Firestore query in `directories` by static analysis, for both SDKs. Also returns the
 * location of each clause that it could not attribute to a collection.
 */
export function extractQueries(directories) {
  const sources = parseSources(directories);
  const calls = sources.nodes.filter(ts.isCallExpression);
  const clauseCalls = calls.filter((call) => CLAUSE_NAMES.includes(getCalleeName(call)));
  const clientCalls = calls.filter((call) => getCalleeName(call) === "query");

  const queries = [...clauseCalls.filter(isLastChainedClause), ...clientCalls].flatMap((call) =>
    evaluateCall(sources, call).map((parts) => ({
      ...parts.find((part) => part.collectionGroup),
      location: formatLocation(call),
      filters: parts.filter((part) => part.operator),
      orders: parts.filter((part) => part.direction),
    })),
  );
  const attributedCalls = queries
    .filter((query) => query.collectionGroup)
    .flatMap(({ filters, orders }) => [...filters, ...orders].map((clause) => clause.call));
  const unattributed = clauseCalls.filter((call) => !attributedCalls.includes(call));
  return { queries, unattributedLocations: unattributed.map(formatLocation) };
}
