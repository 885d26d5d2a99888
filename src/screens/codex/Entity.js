import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import {observer} from 'mobx-react';
import {useDeferredValue, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Header,
  IconButton,
  Screen,
  ScreenScrollView,
  useSheets,
  useStore,
} from '../../components';
import {ChangeSheet} from '../../components/codex/change_sheet';
import {AppearancesSection} from '../../components/codex/entity/appearances_section';
import {AsOfBar} from '../../components/codex/entity/as_of_bar';
import {ChangesSection} from '../../components/codex/entity/changes_section';
import {EntityGate} from '../../components/codex/entity/entity_gate';
import {EntityHeading} from '../../components/codex/entity/entity_heading';
import {FieldsCard} from '../../components/codex/entity/fields_card';
import {NotesSection} from '../../components/codex/entity/notes_section';
import {
  ReferencesSection,
  RelationshipsSection,
} from '../../components/codex/entity/relationships_section';
import {useEntityImage} from '../../components/codex/entity/use_entity_image';
import {EntitySheet} from '../../components/codex/entity_sheet';
import {useEntityActions} from '../../components/codex/use_entity_actions';
import {useMentionRefresh} from '../../components/codex/use_mention_refresh';
import {ValueSheet} from '../../components/codex/value_sheet';

// Past this scroll offset the heading is out of view, so the bar shows the name.
const HEADING_HEIGHT = 64;

const EntityPage = observer(function EntityPage({entity, sceneId, navigation}) {
  const {t} = useTranslation();
  const {timeline} = useStore().project.world;
  const sheets = useSheets();
  const actions = useEntityActions(entity.id);
  const image = useEntityImage(entity);
  const [chosenAnchorId, setAnchorId] = useState(sceneId);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef(null);
  const anchorId = timeline.getAnchor(chosenAnchorId)?.id ?? null;
  // The lower sections mount after the first frame.
  const hasLowerSections = useDeferredValue(true, false);
  useMentionRefresh();

  function showState(newAnchorId) {
    setAnchorId(newAnchorId);
    scrollRef.current.scrollTo({y: 0});
  }

  async function editChange(change) {
    const savedAnchorId = await sheets.open(ChangeSheet, {
      entity,
      change,
      initialAnchorId: anchorId,
    });
    if (savedAnchorId && !change) {
      setAnchorId(savedAnchorId);
    }
  }

  const header = (
    <Header title={isScrolled ? entity.name : undefined}>
      <IconButton
        icon={Pencil}
        label={t('world.entity.editTitle')}
        onPress={actions.edit}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreFor', {name: entity.name})}
        onPress={() =>
          actions.showMenu({
            extraActions: image.menuActions,
            onDelete: () => navigation.goBack(),
          })
        }
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <ScreenScrollView
        ref={scrollRef}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADING_HEIGHT)
        }>
        <EntityHeading entity={entity} image={image} />
        <AsOfBar entity={entity} anchorId={anchorId} onChange={setAnchorId} />
        <FieldsCard
          entity={entity}
          anchorId={anchorId}
          onEdit={({field, change}) =>
            change
              ? editChange(change)
              : sheets.open(ValueSheet, {entity, field})
          }
        />
        <ChangesSection
          entity={entity}
          anchorId={anchorId}
          onSelect={showState}
          onEdit={editChange}
        />
        {hasLowerSections && (
          <>
            <RelationshipsSection entity={entity} anchorId={anchorId} />
            <NotesSection entity={entity} />
            <AppearancesSection
              entity={entity}
              onEditAliases={() =>
                sheets.open(EntitySheet, {entity, shouldFocusAliases: true})
              }
            />
            <ReferencesSection entity={entity} anchorId={anchorId} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
});

/**
 * The page of the entity `entityId`. It opens as of `sceneId`, which may also
 * be an act or a chapter, or else as of the start of the series.
 */
export function Entity({route, navigation}) {
  const {entityId, sceneId} = route.params;
  return (
    <EntityGate
      entityId={entityId}
      renderScreen={entity => (
        <EntityPage entity={entity} sceneId={sceneId} navigation={navigation} />
      )}
    />
  );
}
