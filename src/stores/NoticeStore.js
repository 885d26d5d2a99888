import {action, makeObservable, observableRef} from 'mobx';
import {createId} from '../domain/ids';

/** Short messages for the writer. The interface shows and dismisses them. */
export class NoticeStore {
  items = [];

  constructor() {
    makeObservable(this, {
      items: observableRef,
      show: action,
      dismiss: action,
      dismissActions: action,
      dismissInfo: action,
    });
  }

  /**
   * `notice` is `{message, tone: 'info' | 'error', action: {label, onPress}}`.
   * It replaces any notice with an action, so Undo applies to the latest change.
   */
  show(notice) {
    this.dismissActions();
    this.items = [
      ...this.items.filter(item => item.message !== notice.message),
      {id: createId(), ...notice, tone: notice.tone ?? 'info'},
    ];
  }

  dismiss(id) {
    this.items = this.items.filter(item => item.id !== id);
  }

  /** Dismisses the notices that have an action. */
  dismissActions() {
    this.items = this.items.filter(item => !item.action);
  }

  /** Dismisses every notice but errors. */
  dismissInfo() {
    this.items = this.items.filter(item => item.tone === 'error');
  }
}
