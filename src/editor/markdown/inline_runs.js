import {unwrapText} from '../display_text';

/**
 * An inline run is `{kind, text, marks}`. `kind` is 'text', 'lineBreak' or
 * 'footnote' (whose `text` is its label), and `marks` lists mark names in
 * schema order.
 */

/** Returns true if two runs have the same marks. */
export function hasSameMarks(first, second) {
  return first.marks.join() === second.marks.join();
}

/** Appends `run` to `runs`, merging adjacent text that has the same marks. */
export function appendRun(runs, run) {
  if (run.kind === 'text' && run.text === '') {
    return;
  }
  const last = runs[runs.length - 1];
  if (run.kind === 'text' && last?.kind === 'text' && hasSameMarks(last, run)) {
    runs[runs.length - 1] = {...last, text: last.text + run.text};
  } else {
    runs.push(run);
  }
}

/** Compares two run lists. A hard-wrap point equals a space. */
export function areRunsEqual(firstRuns, secondRuns) {
  return (
    firstRuns.length === secondRuns.length &&
    firstRuns.every((first, index) => {
      const second = secondRuns[index];
      return (
        first.kind === second.kind &&
        hasSameMarks(first, second) &&
        unwrapText(first.text) === unwrapText(second.text)
      );
    })
  );
}
