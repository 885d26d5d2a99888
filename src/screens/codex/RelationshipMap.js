import FunnelX from 'lucide-react-native/icons/funnel-x';
import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  EmptyState,
  Header,
  IconButton,
  LoadingState,
  ProjectGate,
  Screen,
  useSheets,
  useStore,
} from '../../components';
import {listEntityOptions} from '../../components/codex/entity_field';
import {MapCanvas} from '../../components/codex/map/map_canvas';
import {MapFilters} from '../../components/codex/map/map_filters';
import {
  SELECTION_CARD_HEIGHT,
  SelectionCard,
} from '../../components/codex/map/selection_card';
import {useMapGraph} from '../../components/codex/map/use_map_graph';
import {RelationshipSheet} from '../../components/codex/relationship_sheet';
import {useCreateEntity} from '../../components/codex/use_create_entity';
import {useIsShortWindow} from '../../components/layout/use_is_short_window';
import {SPACING} from '../../theme';

// A larger world starts without its unconnected entities.
const MAX_UNFILTERED_COUNT = 12;
const NO_FILTERS = {typeIds: [], isConnectedOnly: false, centerId: null};

const MapContent = observer(function MapContent({entityId = null}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const createEntity = useCreateEntity();
  const isShortWindow = useIsShortWindow();
  const canvasRef = useRef(null);
  const [size, setSize] = useState(null);
  const [selectedId, setSelectedId] = useState(entityId);
  const [chosenFilters, setFilters] = useState(() => ({
    ...NO_FILTERS,
    isConnectedOnly:
      world.entities.length > MAX_UNFILTERED_COUNT &&
      world.relationships.pairs.length > 0,
    centerId: entityId,
  }));
  // The entity at the centre may be deleted from its page, above this screen.
  const centerId = world.getEntity(chosenFilters.centerId)?.id ?? null;
  const filters = useMemo(
    () => ({...chosenFilters, centerId}),
    [chosenFilters, centerId],
  );
  const graph = useMapGraph(filters, selectedId);
  const isShown = id => Boolean(graph?.nodes.some(node => node.id === id));
  const hasEntities = world.entities.length > 0;
  const updateFilters = patch => setFilters({...filters, ...patch});

  async function findEntity() {
    const id = await sheets.pickOption({
      title: t('world.map.find'),
      options: listEntityOptions(world, () => true),
      selectedValue: selectedId,
    });
    if (!id) {
      return;
    }
    setSelectedId(id);
    if (isShown(id)) {
      canvasRef.current?.reveal(id);
    } else {
      updateFilters({centerId: id});
    }
  }

  async function addRelationship() {
    const relationship = await sheets.open(RelationshipSheet, {
      relationship: {fromId: isShown(selectedId) ? selectedId : null},
    });
    if (!relationship) {
      return;
    }
    const {fromId, toId} = relationship;
    setSelectedId(fromId);
    if (!isShown(fromId) || !isShown(toId)) {
      updateFilters({typeIds: [], centerId: centerId && fromId});
    }
  }

  function renderMap() {
    if (!hasEntities) {
      const action = {
        label: t('world.newEntry'),
        onPress: () => createEntity(undefined, {shouldOpen: false}),
      };
      return (
        <EmptyState
          icon={Waypoints}
          title={t('world.map.emptyTitle')}
          message={t('world.map.emptyMessage')}
          action={action}
        />
      );
    }
    if (!graph) {
      return (
        <LoadingState
          label={t('world.map.arranging')}
          progress={world.map.progress}
        />
      );
    }
    if (graph.nodes.length === 0) {
      const action = {
        label: t('world.map.clearFilters'),
        onPress: () => setFilters(NO_FILTERS),
      };
      return (
        <EmptyState
          icon={FunnelX}
          title={t('world.map.filteredTitle')}
          message={t('world.map.filteredMessage')}
          action={action}
        />
      );
    }
    // The key fits the map again when its filters or its width change.
    return (
      size && (
        <MapCanvas
          key={JSON.stringify([filters, size.width])}
          ref={canvasRef}
          {...graph}
          size={size}
          bottomInset={isShown(selectedId) ? SELECTION_CARD_HEIGHT : 0}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onMove={(id, point) => world.map.moveEntity(id, point)}
        />
      )
    );
  }

  // In a short window the filters share the header's row, to leave the map room.
  const filterBar = hasEntities && (
    <MapFilters filters={filters} onChange={updateFilters} />
  );
  const header = (
    <Header title={t('world.map.title')} isFullWidth>
      {isShortWindow && filterBar && (
        <View style={styles.inlineFilters}>{filterBar}</View>
      )}
      {hasEntities && (
        <>
          <IconButton
            icon={Search}
            label={t('world.map.find')}
            onPress={findEntity}
          />
          <IconButton
            icon={Maximize}
            label={t('world.map.fit')}
            isDisabled={!graph?.nodes.length}
            onPress={() => canvasRef.current?.fit()}
          />
          <IconButton
            icon={Plus}
            color="accent"
            label={t('world.relationships.add')}
            onPress={addRelationship}
          />
        </>
      )}
    </Header>
  );
  const isCenter = centerId === selectedId;
  return (
    <Screen header={header} isTabBarHidden={isShortWindow}>
      {!isShortWindow && filterBar}
      <View
        testID="relationship-map"
        style={styles.map}
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 &&
          setSize({width: layout.width, height: layout.height})
        }>
        {renderMap()}
        {isShown(selectedId) && (
          <SelectionCard
            entity={world.getEntity(selectedId)}
            isCenter={isCenter}
            onToggleCenter={() =>
              updateFilters({centerId: isCenter ? null : selectedId})
            }
          />
        )}
      </View>
    </Screen>
  );
});

/** Entities and their relationships. The param `entityId` starts with that entity's neighbours. */
export function RelationshipMap({route, navigation}) {
  const {t} = useTranslation();
  // iOS 26 would otherwise take a pan to the right, from anywhere, as Back.
  useEffect(
    () => navigation.setOptions({fullScreenGestureEnabled: false}),
    [navigation],
  );
  return (
    <ProjectGate title={t('world.map.title')} needsRecords>
      <MapContent entityId={route.params?.entityId} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  inlineFilters: {flex: 3, marginLeft: -SPACING.screen},
});
