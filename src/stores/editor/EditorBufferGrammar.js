import {action, computedStruct, makeObservable, observableRef} from 'mobx';
import {findGrammarIssues} from '../../editor/grammar';
import {isEnglishPreset} from '../../editor/punctuation_presets';
import {replaceWithText} from '../../editor/replace_content';
import {findTextEdit} from '../../editor/text_edits';
import {findBlockIndex, toPositionRange} from '../../editor/text_offsets';

/** The local grammar checks of a buffer: `buffer.grammar`. */
export class EditorBufferGrammar {
  ignoredKeys = [];

  constructor(buffer) {
    this.buffer = buffer;
    makeObservable(this, {
      ignoredKeys: observableRef,
      atCaret: computedStruct,
      ignore: action,
    });
  }

  /**
   * The issue that touches the caret, or null: `{key, rule, start, end, text,
   * replacement}`. `rule` is 'repeatedWord', 'spaceBeforeComma', 'article' (a or
   * an) or 'modalOf' ("could of").
   */
  get atCaret() {
    const {layout, selection} = this.buffer;
    const index = findBlockIndex(layout, selection.start);
    const blockOffset = layout.blockOffsets[index];
    const offset = selection.start - blockOffset;
    const issue = this.getBlockIssues(layout.blocks[index]).find(
      ({start, end}) => start <= offset && offset <= end,
    );
    return issue
      ? {
          ...issue,
          start: blockOffset + issue.start,
          end: blockOffset + issue.end,
        }
      : null;
  }

  /** Applies the suggestion of `issue`, unless its text has changed since. */
  replace(issue) {
    const {buffer} = this;
    if (buffer.text.slice(issue.start, issue.end) !== issue.text) {
      return;
    }
    const edit = findTextEdit(issue.text, issue.replacement);
    const range = toPositionRange(buffer.layout, {
      start: issue.start + edit.start,
      end: issue.start + edit.end,
    });
    buffer.runCommand(replaceWithText(buffer.editorState.tr, range, edit.text));
  }

  /** Stops flagging this mistake for as long as the buffer exists. */
  ignore(issue) {
    this.ignoredKeys = [...this.ignoredKeys, issue.key];
  }

  getBlockIssues(block) {
    const {isGrammarCheckEnabled, punctuationPreset} = this.buffer.settings;
    if (!isGrammarCheckEnabled) {
      return [];
    }
    return findGrammarIssues(block, isEnglishPreset(punctuationPreset)).filter(
      issue => !this.ignoredKeys.includes(issue.key),
    );
  }
}
