import {computed, makeObservable} from 'mobx';
import {listFieldValues} from '../../domain/world/fields';
import {memoizeByIdentity} from '../../editor/memoize';
import {extractPlainText} from '../../editor/plain_text';
import {foldText} from '../../editor/text_search';

/** Returns `text` without case and accents. Composed text keeps its offsets. */
export function foldAccents(text) {
  return foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

function createSource(kind, text, label) {
  return {kind, label, text, foldedText: foldAccents(text)};
}

const getNotesSource = memoizeByIdentity(entity =>
  createSource('notes', extractPlainText(entity.notes)),
);

/** Search over names, aliases, notes and every value that a field ever has. */
export class EntitySearch {
  constructor(world) {
    this.world = world;
    makeObservable(this, {sourcesByEntityId: computed});
  }

  get sourcesByEntityId() {
    return new Map(
      this.world.entities.map(entity => [entity.id, this.listSources(entity)]),
    );
  }

  /**
   * Returns a Map from entity id to `{kind, label, text, start, end}`, for the
   * entities that contain every word of `query`. The value locates the first
   * word; `kind` is 'name', 'alias', 'field' or 'notes'.
   */
  findEntities(query) {
    const terms = foldAccents(query.trim()).split(/\s+/);
    const matchesById = new Map();
    for (const [entityId, sources] of this.sourcesByEntityId) {
      const findSource = term =>
        sources.find(source => source.foldedText.includes(term));
      if (terms.every(findSource)) {
        const source = findSource(terms[0]);
        const start = source.foldedText.indexOf(terms[0]);
        const end = start + terms[0].length;
        matchesById.set(entityId, {...source, start, end});
      }
    }
    return matchesById;
  }

  listSources(entity) {
    const {world} = this;
    return [
      createSource('name', entity.name),
      ...entity.aliases.map(alias => createSource('alias', alias)),
      ...world
        .getFields(entity)
        .flatMap(field =>
          listFieldValues(entity, field.key).map(value =>
            createSource('field', world.formatValue(field, value), field.label),
          ),
        ),
      getNotesSource(entity),
    ];
  }
}
