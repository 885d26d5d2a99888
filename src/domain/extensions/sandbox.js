import jsonata from 'jsonata';

import {SANDBOX_FUNCTIONS} from './functions';
import {EXTENSION_LIMITS, ExtensionFailure} from './limits';
import {createSizeGuard} from './size_guard';
import {createTimeGuard} from './time_guard';

const MAX_MESSAGE_LENGTH = 160;
const ENTRY_HOOK = Symbol.for('jsonata.__evaluate_entry');
const EXIT_HOOK = Symbol.for('jsonata.__evaluate_exit');

// Failure reasons by expression type. A regular expression, and a partial
// application inside `$map`, run where no limit is checked.
const REFUSED_EXPRESSION_TYPES = new Map([
  ['transform', 'readOnly'],
  ['regex', 'regex'],
  ['partial', 'partial'],
]);

const REASONS_BY_ERROR_CODE = new Map([
  ['D1011', 'depth'],
  ['D2014', 'sequenceLength'],
  ['D2015', 'sequenceLength'],
  ['D2016', 'stringLength'],
]);

function getShortMessage(error) {
  return String(error.message ?? error.code).slice(0, MAX_MESSAGE_LENGTH);
}

function convertToFailure(error) {
  if (error instanceof ExtensionFailure) {
    return error;
  }
  return REASONS_BY_ERROR_CODE.has(error.code)
    ? new ExtensionFailure(REASONS_BY_ERROR_CODE.get(error.code))
    : new ExtensionFailure('error', getShortMessage(error));
}

/** Returns `{message, position}` if `source` is not JSONata; otherwise null. */
export function findSyntaxError(source) {
  try {
    jsonata(source);
    return null;
  } catch (error) {
    return {message: getShortMessage(error), position: error.position ?? 0};
  }
}

/**
 * Evaluates the JSONata `source` over `input`, which must be a disposable copy
 * of JSON data. Rejects with an ExtensionFailure, whose reason is 'cancelled'
 * once `isCancelled()` returns true.
 */
export async function evaluateExpression(
  source,
  input,
  {isCancelled = () => false, timeoutMs = EXTENSION_LIMITS.timeoutMs} = {},
) {
  const checkValue = createSizeGuard(input);
  const checkTime = createTimeGuard(timeoutMs);
  // Parallel branches of an expression outlive the one that failed.
  let isFinished = false;

  function handleEntry({type}) {
    if (isFinished || isCancelled()) {
      throw new ExtensionFailure('cancelled');
    }
    if (REFUSED_EXPRESSION_TYPES.has(type)) {
      throw new ExtensionFailure(REFUSED_EXPRESSION_TYPES.get(type));
    }
    return checkTime();
  }

  // A tuple stream is the interpreter's own, and no function ever receives it.
  function handleExit(node, context, environment, value) {
    if (!(Array.isArray(value) && value.tupleStream)) {
      checkValue(value);
    }
  }

  try {
    const expression = jsonata(source, {
      stack: EXTENSION_LIMITS.depth,
      sequence: EXTENSION_LIMITS.sequenceLength,
    });
    for (const {name, implementation, signature} of SANDBOX_FUNCTIONS) {
      expression.registerFunction(name, implementation, signature);
    }
    expression.assign(ENTRY_HOOK, handleEntry);
    expression.assign(EXIT_HOOK, handleExit);
    return await expression.evaluate(input);
  } catch (error) {
    throw convertToFailure(error);
  } finally {
    isFinished = true;
  }
}
