import {action, makeObservable, observableRef} from 'mobx';
import {createId} from '../domain/ids';

/** Short messages for the writer. The interface shows and dismisses them. */
export class NoticeStore {
  items = [];

  constructor() {
    makeObservable(this, {items: observableRef, show: action, dismiss: action});
  }

  /** `notice` is `{message, tone: 'info' | 'error', action: {label, onPress}}`. */
  show(notice) {
    this.items = [
      ...this.items.filter(item => item.message !== notice.message),
      {id: createId(), ...notice, tone: notice.tone ?? 'info'},
    ];
  }

  dismiss(id) {
    this.items = this.items.filter(item => item.id !== id);
  }
}
