import {action, computed, makeObservable, observableRef} from 'mobx';
import {
  clampDate,
  createDefaultCalendar,
  getEpochDate,
  isDateInCalendar,
  normalizeCalendar,
} from '../../domain/calendar';
import {buildTimeline, findNearestDate} from '../../domain/timeline';
import {i18n} from '../../locales';
import {formatDate} from './date_formats';
import {EventStore} from './EventStore';
import {PlotlineStore} from './PlotlineStore';
import {SmartListStore} from './SmartListStore';

const DEFAULT_CALENDAR = createDefaultCalendar(
  i18n.t('plan.defaultCalendar.months', {returnObjects: true}),
  i18n.t('plan.defaultCalendar.weekDays', {returnObjects: true}),
);

/** The plotlines, events, calendar and smart lists of a project. */
export class PlanStore {
  /** Whether the timeline and the calendar show all books, or the current one. */
  isSeriesShown = false;
  /** Book id → the day that the calendar view last showed. Not observable. */
  viewedDates = new Map();

  constructor(project) {
    this.project = project;
    this.plotlines = new PlotlineStore(project);
    this.events = new EventStore(project);
    this.smartLists = new SmartListStore(project, this.plotlines);
    makeObservable(this, {
      isSeriesShown: observableRef,
      calendar: computed({keepAlive: true}),
      timeline: computed,
      setSeriesShown: action,
    });
  }

  /** The calendar of all books. Always in range, whatever its file says. */
  get calendar() {
    const calendar = this.project.worldRecord.data.calendar;
    return normalizeCalendar(calendar ?? DEFAULT_CALENDAR, DEFAULT_CALENDAR);
  }

  /** The result of buildTimeline for the books that are shown. */
  get timeline() {
    const {manuscript, currentBook} = this.project;
    return this.isSeriesShown || !currentBook
      ? buildTimeline(manuscript.books, this.events.values)
      : buildTimeline([currentBook], this.events.listForBook(currentBook.id));
  }

  setSeriesShown(isSeriesShown) {
    this.isSeriesShown = isSeriesShown;
  }

  /** Replaces the calendar. No story date changes, even if its day is gone. */
  setCalendar(calendar) {
    this.project.worldRecord.update(data => ({
      ...data,
      calendar: {...data.calendar, ...calendar},
    }));
  }

  /** Sets or, with null, clears the date of `{kind: 'scene' | 'event', id}`. */
  setStoryDate({kind, id}, storyDate) {
    if (kind === 'event') {
      this.events.setDate(id, storyDate);
    } else {
      this.project.manuscript.updateScene(id, {storyDate});
    }
  }

  /** Returns "5 Bloom 412", also for a date outside the calendar. */
  formatStoryDate(date, pattern = 'full') {
    return formatDate(this.calendar, date, pattern);
  }

  /** Returns whether `date` is set, and names a day that the calendar lacks. */
  isOutsideCalendar(date) {
    return Boolean(date) && !isDateInCalendar(this.calendar, date);
  }

  /** Counts the scenes and events whose day exists now, and not in `newCalendar`. */
  countDatesLostBy(newCalendar) {
    return [...this.project.manuscript.scenes, ...this.events.values].filter(
      ({storyDate}) =>
        storyDate &&
        isDateInCalendar(this.calendar, storyDate) &&
        !isDateInCalendar(newCalendar, storyDate),
    ).length;
  }

  /**
   * Returns the day at which to start looking for a date: the nearest to
   * `scene`, or to the start of the current book, or else the epoch.
   */
  suggestDate(scene) {
    const {manuscript, currentBook} = this.project;
    const book = scene?.book ?? currentBook;
    const date =
      book &&
      findNearestDate({
        books: manuscript.books,
        book,
        scene,
        events: this.events.listForBook(book.id),
      });
    return date ? clampDate(this.calendar, date) : getEpochDate(this.calendar);
  }
}
