import {i18n} from '../../locales';

const BUILT_IN_TYPES = [
  {
    id: 'character',
    icon: 'user',
    kindsByKey: {
      age: 'number',
      role: 'text',
      home: 'entityRef',
      appearance: 'text',
      goal: 'text',
      status: 'choice',
    },
  },
  {
    id: 'location',
    icon: 'map-pin',
    kindsByKey: {region: 'entityRef', atmosphere: 'text', population: 'number'},
  },
  {
    id: 'item',
    icon: 'gem',
    kindsByKey: {description: 'text', owner: 'entityRef', origin: 'text'},
  },
  {
    id: 'lore',
    icon: 'scroll-text',
    kindsByKey: {summary: 'text', category: 'choice', date: 'date'},
  },
];

/** Returns the four types that a project has until the writer edits one. */
export function createBuiltInTypes() {
  return BUILT_IN_TYPES.map(({id, icon, kindsByKey}) => ({
    id,
    name: i18n.t(`world.builtInTypes.${id}.name`),
    icon,
    builtIn: true,
    fields: Object.entries(kindsByKey).map(([key, kind]) => ({
      key,
      label: i18n.t(`world.builtInFields.${key}`),
      kind,
      options:
        kind === 'choice'
          ? i18n.t(`world.builtInOptions.${key}`, {returnObjects: true})
          : [],
    })),
  }));
}

/** Returns the type shown for entities whose own type no longer exists. */
export function createFallbackType() {
  return {
    id: 'untyped',
    name: i18n.t('world.untyped'),
    icon: 'shapes',
    builtIn: false,
    isFallback: true,
    fields: [],
  };
}

/** Returns "Characters" for a built-in type with its own name, else the type's name. */
export function getPluralName({id, name, builtIn}) {
  return builtIn && name === i18n.t(`world.builtInTypes.${id}.name`)
    ? i18n.t(`world.builtInTypes.${id}.plural`)
    : name;
}
