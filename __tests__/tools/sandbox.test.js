import {evaluateExpression} from '../../src/domain/extensions/sandbox';

const ENDLESS_LOOP = '($loop := function() {$loop()}; $loop())';
const MILLION_CHARACTERS = '$pad("", 1000000, "a")';

const evaluate = (source, options) =>
  evaluateExpression(
    source,
    {scenes: [{title: 'Dock'}, {title: 'Bell'}]},
    options,
  );

async function getFailureReason(source, options) {
  const failure = await evaluate(source, options).then(
    () => null,
    error => error,
  );
  return failure?.reason;
}

describe('limits', () => {
  test('an endless loop times out', async () => {
    expect(await getFailureReason(ENDLESS_LOOP, {timeoutMs: 100})).toBe(
      'timeout',
    );
  });

  test.each([
    ['deep recursion', '($f := function($n) {1 + $f($n + 1)}; $f(0))', 'depth'],
    ['a huge range', '[1..9000000]', 'sequenceLength'],
    [
      'a doubling list',
      '($f := function($a) {$f([$a, $a])}; $f(1))',
      'sequenceLength',
    ],
    [
      'a split into characters',
      `$split(${MILLION_CHARACTERS}, "")`,
      'sequenceLength',
    ],
    [
      'a doubling string',
      '($f := function($s) {$f($s & $s)}; $f("a"))',
      'stringLength',
    ],
    ['a huge padding', '$pad("", 9000000)', 'stringLength'],
    [
      'a multiplying $replace',
      `$replace($pad("", 9999, "a"), "a", ${MILLION_CHARACTERS})`,
      'stringLength',
    ],
    [
      'a multiplying $join',
      `$join([1..9999].$string(), ${MILLION_CHARACTERS})`,
      'stringLength',
    ],
    [
      'a doubling object',
      '$string($reduce([1..60], function($x, $n) {{"a": $x, "b": $x}}))',
      'valueSize',
    ],
    [
      'many references to a long string',
      `($s := ${MILLION_CHARACTERS}; $string([1..999].$s))`,
      'valueSize',
    ],
    ['a transform', '$ ~> |scenes|{"title": "Gone"}|', 'readOnly'],
    ['a regular expression', '$contains("aaa", /(a+)+b/)', 'regex'],
    ['a partial application', '$map([1..9], $pad("", ?))', 'partial'],
    ['$eval', '$eval("1")', 'unsupported'],
    ['$error', '$error("No")', 'error'],
  ])('%s fails', async (title, source, expectedReason) => {
    expect(await getFailureReason(source)).toBe(expectedReason);
  });

  test('an object with a key for each of 2,000 scenes is not too deep', async () => {
    expect(await evaluate('$count($keys([1..2000]{$string(): $}))')).toBe(2000);
  });
});

describe('while an expression runs', () => {
  test('timers fire, and can cancel it', async () => {
    let isCancelled = false;
    setTimeout(() => {
      isCancelled = true;
    });
    expect(
      await getFailureReason(ENDLESS_LOOP, {isCancelled: () => isCancelled}),
    ).toBe('cancelled');
  });

  test('time spent suspended does not count', async () => {
    const getRealTime = Date.now;
    let isCancelled = false;
    setTimeout(() => {
      jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60000);
      setTimeout(() => {
        isCancelled = true;
      }, 100);
    });
    const reason = await getFailureReason(ENDLESS_LOOP, {
      isCancelled: () => isCancelled,
    });
    jest.restoreAllMocks();
    expect(reason).toBe('cancelled');
  });

  test('a failure stops its parallel branches', async () => {
    const isCancelled = jest.fn(() => false);
    await getFailureReason(`{"a": ${ENDLESS_LOOP}, "b": $error("No")}`, {
      isCancelled,
    });
    isCancelled.mockClear();
    await new Promise(resolve => setTimeout(resolve, 20));
    expect(isCancelled).not.toHaveBeenCalled();
  });
});

test.each([
  '$fetch',
  '$globalThis',
  '$require',
  'constructor',
  'scenes.__proto__',
  '$join.implementation',
  '(function() {1}).environment',
])('%s reaches no object of the app', async source => {
  expect(await evaluate(source)).toBeUndefined();
});

test.each([
  ['$replace("a-b-c", "-", "$&")', 'a$&b$&c'],
  ['$replace("a-b-c", "-", "+", 1)', 'a+b-c'],
  ['$replace("a-b-c", "-", "+", 0)', 'a-b-c'],
  ['$join(scenes.title, ", ")', 'Dock, Bell'],
  ['$words("Don’t go—Żal, well-set!")', ["don't", 'go', 'żal', 'well-set']],
  [
    '$countWords(["Ebb tide", "Tam’s tide"], "Tam")',
    [
      {word: 'tide', count: 2},
      {word: 'ebb', count: 1},
    ],
  ],
  ['$take([5, 6, 7], 2)', [5, 6]],
])('%s gives %j', async (source, expectedValue) => {
  expect(await evaluate(source)).toEqual(expectedValue);
});
