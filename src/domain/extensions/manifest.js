import * as v from 'valibot';

import {EXTENSION_LIMITS} from './limits';
import {RESULT_TYPES} from './results';
import {findSyntaxError} from './sandbox';

// Each message is a reason: a key under `extensions.problems` in the strings.
const createTextSchema = maxLength =>
  v.pipe(
    v.string('notText'),
    v.trim(),
    v.nonEmpty('empty'),
    v.maxLength(maxLength, 'tooLong'),
  );

const idSchema = v.pipe(
  createTextSchema(64),
  v.regex(/^[a-z0-9][a-z0-9-]*$/, 'invalidId'),
);

const commandSchema = v.object(
  {
    id: idSchema,
    title: createTextSchema(200),
    result: v.picklist(RESULT_TYPES, 'invalidChoice'),
    requires: v.optional(v.picklist(['scene'], 'invalidChoice')),
    emptyMessage: v.optional(createTextSchema(200)),
    expression: v.pipe(
      v.union([v.string(), v.array(v.string())], 'notExpression'),
      v.transform(lines => [lines].flat().join('\n')),
      createTextSchema(EXTENSION_LIMITS.expressionLength),
    ),
  },
  'notObject',
);

const manifestSchema = v.object(
  {
    id: idSchema,
    name: createTextSchema(200),
    version: createTextSchema(32),
    description: v.optional(createTextSchema(500)),
    commands: v.pipe(
      v.array(commandSchema, 'notList'),
      v.nonEmpty('empty'),
      v.maxLength(EXTENSION_LIMITS.commandCount, 'tooMany'),
    ),
  },
  'notObject',
);

function describeIssue(issue) {
  if (!issue.path) {
    return {reason: 'notManifest'};
  }
  return {
    reason: issue.input === undefined ? 'missing' : issue.message,
    field: v.getDotPath(issue).replace(/\.(\d+)/g, '[$1]'),
    detail: issue.requirement ?? issue.expected,
  };
}

function findCommandProblem({id, expression}, index, commands) {
  if (commands.findIndex(other => other.id === id) < index) {
    return {reason: 'duplicateId', field: `commands[${index}].id`};
  }
  const syntaxError = findSyntaxError(expression);
  return (
    syntaxError && {
      reason: 'syntax',
      field: `commands[${index}].expression`,
      detail: syntaxError.message,
      position: syntaxError.position,
    }
  );
}

/** Returns `{manifest}` for valid JSON `data`; otherwise `{problem: {reason, field, detail}}`. */
export function validateManifest(data) {
  const {output, issues} = v.safeParse(manifestSchema, data, {
    abortEarly: true,
  });
  const problem = issues
    ? describeIssue(issues[0])
    : output.commands.map(findCommandProblem).find(Boolean);
  return problem ? {problem} : {manifest: output};
}

/** Like validateManifest, for a file's `text` with or without a BOM. */
export function parseManifest(text) {
  let data;
  try {
    data = JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    return {problem: {reason: 'notJson', detail: error.message}};
  }
  return validateManifest(data);
}
