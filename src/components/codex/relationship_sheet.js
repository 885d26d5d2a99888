import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getRoleKey} from '../../domain/world/roles';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {Chip} from '../controls/chip';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../feedback/banner';
import {FormField} from '../forms/form_field';
import {Sheet} from '../sheets/sheet';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {ChipBar} from './chip_bar';
import {EntityField} from './entity_field';
import {useSheetForm} from './use_sheet_form';
import {formatRole} from './world_labels';

const INPUTS_BY_ERROR_CODE = {
  relationshipTarget: 'toId',
  inverseRoleEmpty: 'inverseRole',
  default: 'role',
};

/** Returns `deleteRelationship(relationship)`, which asks first and resolves with whether it was deleted. */
function useDeleteRelationship() {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  return async ({pairId, fromId, toId}) => {
    const isConfirmed = await sheets.confirm({
      title: t('world.relationships.deleteTitle'),
      message: t('world.relationships.deleteMessage', {
        from: world.requireEntity(fromId).name,
        to: world.requireEntity(toId).name,
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      world.relationships.remove(pairId);
    }
    return isConfirmed;
  };
}

/**
 * Edits `relationship`. Without a `pairId` it adds one, and without a `fromId`
 * it also asks for the first entity. Closes with `{fromId, toId}` once saved.
 */
export const RelationshipSheet = observer(function RelationshipSheet({
  relationship = {},
  close,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const {relationships} = world;
  const deleteRelationship = useDeleteRelationship();
  const form = useSheetForm(
    () => ({
      fromId: null,
      toId: null,
      role: '',
      inverseRole: '',
      ...relationship,
    }),
    INPUTS_BY_ERROR_CODE,
  );
  const {draft, errors} = form;
  const [from, to] = [draft.fromId, draft.toId].map(id => world.getEntity(id));
  const knownRole = relationships.findRole(draft.role);
  const suggestions = relationships.roles.filter(
    role => knownRole || getRoleKey(role).includes(getRoleKey(draft.role)),
  );

  function setRole(role) {
    const inverse = relationships.findRole(role)?.inverse;
    // An inverse that the writer typed stays while the role is unknown.
    const wasSuggested = draft.inverseRole === knownRole?.inverse;
    form.update({
      role,
      inverseRole: inverse ?? (wasSuggested ? '' : draft.inverseRole),
    });
  }

  function formatSentence(subject, role, object) {
    return t('world.relationships.sentence', {
      from: subject.name,
      role: role.trim() ? formatRole(role.trim()) : '…',
      to: object.name,
    });
  }

  function save() {
    relationships.save(draft);
    close(draft);
  }

  async function remove() {
    if (await deleteRelationship(relationship)) {
      close();
    }
  }

  return (
    <Sheet
      title={t(`world.relationships.${draft.pairId ? 'edit' : 'add'}`)}
      subtitle={relationship.fromId && from?.name}
      isDirty={form.isDirty}
      headerAction={
        draft.pairId && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('world.relationships.delete')}
            onPress={() => form.submit(remove)}
          />
        )
      }
      footer={
        <Button label={t('common.save')} onPress={() => form.submit(save)} />
      }>
      {!relationship.fromId && (
        <EntityField
          label={t('world.relationships.from')}
          value={draft.fromId}
          excludedId={draft.toId}
          onChange={fromId => form.update({fromId})}
        />
      )}
      <FormField
        label={t('world.relationships.role')}
        placeholder={t('world.relationships.rolePlaceholder')}
        value={draft.role}
        ref={form.registerInput('role')}
        error={errors.role}
        autoCapitalize="none"
        onChangeText={setRole}
      />
      {suggestions.length > 0 && (
        <ChipBar style={styles.suggestions}>
          {suggestions.map(role => (
            <Chip
              key={role}
              label={formatRole(role)}
              isSelected={role === knownRole?.role}
              onPress={() => setRole(role)}
            />
          ))}
        </ChipBar>
      )}
      <EntityField
        label={t('world.relationships.to')}
        value={draft.toId}
        error={errors.toId}
        excludedId={draft.fromId}
        onChange={toId => form.update({toId})}
      />
      {draft.role.trim() !== '' && !knownRole?.isBuiltIn && (
        <FormField
          label={t('world.relationships.inverseRole')}
          hint={t('world.relationships.inverseHint')}
          value={draft.inverseRole}
          ref={form.registerInput('inverseRole')}
          error={errors.inverseRole}
          autoCapitalize="none"
          onChangeText={inverseRole => form.update({inverseRole})}
        />
      )}
      {from && to && draft.role.trim() !== '' && (
        <Banner
          tone="accent"
          title={formatSentence(from, draft.role, to)}
          message={formatSentence(to, draft.inverseRole, from)}
        />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  suggestions: {marginTop: -SPACING.md, marginBottom: -SPACING.sm},
});
