import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../controls/button';
import {Chip, ChipGroup} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {FieldFrame} from '../forms/field_frame';
import {PickerField} from '../forms/picker_field';
import {Sheet} from '../sheets/sheet';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {AnchorSheet} from './anchor_sheet';
import {useSheetForm} from './use_sheet_form';
import {createDrafts, parseDrafts} from './value_drafts';
import {ValueInput} from './value_input';
import {formatAnchor, formatChange} from './world_labels';

/**
 * Edits `change` of `entity`, or adds one that starts at `initialAnchorId`.
 * Closes with the anchor's id once saved.
 */
export function ChangeSheet({entity, change, initialAnchorId = null, close}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const {timeline} = world;
  const sheets = useSheets();
  const [fields] = useState(() => world.getFields(entity));
  const form = useSheetForm(
    () => {
      const values = change?.values ?? {};
      return {
        anchorId: change?.anchorId ?? initialAnchorId,
        keys: Object.keys(values),
        values: createDrafts(world, fields, values),
      };
    },
    {anchorMissing: 'anchor', default: 'keys'},
  );
  const {draft, errors} = form;
  const anchor = timeline.getAnchor(draft.anchorId);
  const changedFields = fields.filter(({key}) => draft.keys.includes(key));
  const earlierState = timeline.getState(
    {...entity, changes: entity.changes.filter(({id}) => id !== change?.id)},
    draft.anchorId,
  );

  // The anchor's field takes no focus, which would reveal its error.
  const scrollViewRef = useRef(null);
  useEffect(() => {
    if (errors.anchor) {
      scrollViewRef.current.scrollTo({y: 0});
    }
  }, [errors]);

  function getHint(field) {
    const state = earlierState.find(other => other.field.key === field.key);
    const text = world.formatValue(field, state?.value);
    return text && t('world.changes.before', {text});
  }

  function toggleField(key) {
    form.update({
      keys: draft.keys.includes(key)
        ? draft.keys.filter(other => other !== key)
        : [...draft.keys, key],
    });
  }

  async function chooseAnchor() {
    const anchorId = await sheets.open(AnchorSheet, {
      title: t('world.changes.anchorTitle'),
      entity,
      selectedId: draft.anchorId,
    });
    if (anchorId) {
      form.update({anchorId});
    }
  }

  function save() {
    const {values, errors: valueErrors} = parseDrafts(
      changedFields,
      draft.values,
    );
    if (Object.keys(valueErrors).length > 0) {
      form.showErrors(valueErrors);
    } else {
      const {anchorId} = draft;
      timeline.saveChange(entity.id, {id: change?.id, anchorId, values});
      close(anchorId);
    }
  }

  async function remove() {
    const isConfirmed = await sheets.confirm({
      title: t('world.changes.deleteTitle'),
      message: formatChange(world, entity, change.values),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      timeline.removeChange(entity.id, change.id);
      close();
    }
  }

  return (
    <Sheet
      title={t(change ? 'world.changes.edit' : 'world.changes.add')}
      subtitle={entity.name}
      scrollViewRef={scrollViewRef}
      isDirty={form.isDirty}
      headerAction={
        change && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('world.changes.delete')}
            onPress={() => form.submit(remove)}
          />
        )
      }
      footer={
        <Button label={t('common.save')} onPress={() => form.submit(save)} />
      }>
      <PickerField
        label={t('world.changes.anchor')}
        placeholder={t('world.changes.anchorPlaceholder')}
        valueLabel={anchor && formatAnchor(anchor)}
        error={errors.anchor}
        onPress={chooseAnchor}
      />
      <FieldFrame label={t('world.changes.fields')} error={errors.keys}>
        <ChipGroup>
          {fields.map(({key, label}) => (
            <Chip
              key={key}
              label={label}
              isSelected={draft.keys.includes(key)}
              onPress={() => toggleField(key)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      {changedFields.map(field => (
        <ValueInput
          key={field.key}
          field={field}
          entityId={entity.id}
          form={form}
          hint={getHint(field)}
        />
      ))}
    </Sheet>
  );
}
