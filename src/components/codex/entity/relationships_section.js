import Pencil from 'lucide-react-native/icons/pencil';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SIZES} from '../../../theme';
import {AppText} from '../../app_text';
import {Card} from '../../cells/card';
import {Row} from '../../cells/row';
import {SectionLabel} from '../../cells/section_label';
import {IconButton} from '../../controls/icon_button';
import {useSheets} from '../../sheets/sheet_context';
import {useStore} from '../../store_context';
import {CappedCard} from '../capped_card';
import {EntityRow, openEntity} from '../entity_row';
import {RelationshipSheet} from '../relationship_sheet';
import {formatRole} from '../world_labels';
import {SectionHeading} from './section_heading';

const AVATAR_SIZE = 28;

/** The relationships of `entity`. Each opens the other entity as of `anchorId`. */
export const RelationshipsSection = observer(function RelationshipsSection({
  entity,
  anchorId,
}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const items = world.relationships.listFor(entity.id).map(relationship => ({
    relationship,
    other: world.getEntity(relationship.toId),
  }));
  const edit = relationship => sheets.open(RelationshipSheet, {relationship});

  function renderRelationship({relationship, other}) {
    const role = formatRole(relationship.role);
    return (
      <EntityRow
        key={relationship.pairId}
        entity={other}
        avatarSize={AVATAR_SIZE}
        title={
          <>
            <AppText color="textSecondary">{role}</AppText> {other.name}
          </>
        }
        hasChevron={false}
        accessory={
          <IconButton
            icon={Pencil}
            size={SIZES.iconSmall}
            color="textSecondary"
            label={t('world.relationships.editOne', {role, name: other.name})}
            onPress={() => edit(relationship)}
          />
        }
        onPress={() => openEntity(other.id, anchorId)}
      />
    );
  }

  return (
    <View>
      <SectionHeading
        title={t('world.relationships.title')}
        addLabel={t('world.relationships.add')}
        onAdd={() => edit({fromId: entity.id})}
      />
      {items.length > 0 ? (
        <CappedCard items={items} renderItem={renderRelationship} />
      ) : (
        <Card>
          <Row title={t('world.relationships.empty')} color="textSecondary" />
        </Card>
      )}
    </View>
  );
});

/** The entities whose fields link to `entity`, if there are any. */
export const ReferencesSection = observer(function ReferencesSection({
  entity,
  anchorId,
}) {
  const {t} = useTranslation();
  const references = useStore().project.world.listReferences(entity.id);
  if (references.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel title={t('world.appearances.references')} />
      <CappedCard
        items={references}
        renderItem={({entity: other, field}) => (
          <EntityRow
            key={`${other.id}:${field.key}`}
            entity={other}
            avatarSize={AVATAR_SIZE}
            value={field.label}
            onPress={() => openEntity(other.id, anchorId)}
          />
        )}
      />
    </View>
  );
});
