import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  AppText,
  Button,
  CardSegment,
  DragHandle,
  Header,
  joinDetails,
  navigateTo,
  ProjectGate,
  ReorderableList,
  Row,
  Screen,
  useSheets,
  useStore,
} from '../../components';
import {getTypeIcon} from '../../components/codex/type_icons';
import {SPACING} from '../../theme';

const TypeList = observer(function TypeList() {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const groups = world.groups.filter(({type}) => !type.isFallback);

  async function createType() {
    let typeId;
    await sheets.prompt({
      title: t('world.types.new'),
      message: t('world.types.newMessage'),
      confirmLabel: t('common.create'),
      onSubmit: name => {
        typeId = world.types.add(name);
      },
    });
    if (typeId) {
      navigateTo('EntityType', {typeId});
    }
  }

  function renderGroup({item: {type, entities}, index}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
        <Row
          icon={getTypeIcon(type)}
          title={type.name}
          subtitle={joinDetails(
            t('world.types.fieldCount', {count: type.fields.length}),
            t('world.types.entries', {count: entities.length}),
          )}
          accessory={<DragHandle rowIndex={index} label={type.name} />}
          onPress={() => navigateTo('EntityType', {typeId: type.id})}
        />
      </CardSegment>
    );
  }

  return (
    <Screen header={<Header title={t('world.types.title')} />}>
      <ReorderableList
        data={groups}
        keyExtractor={({type}) => type.id}
        renderItem={renderGroup}
        onDrop={({type}, {index}) => world.types.move(type.id, index)}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.help}>
            {t('world.types.help')}
          </AppText>
        }
        ListFooterComponent={
          <Button
            icon={Plus}
            label={t('world.types.new')}
            style={styles.button}
            onPress={createType}
          />
        }
      />
    </Screen>
  );
});

/** The project's entity types, in the order that the Codex shows them. */
export function EntityTypes() {
  const {t} = useTranslation();
  return (
    <ProjectGate title={t('world.types.title')} needsRecords>
      <TypeList />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  help: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg},
  button: {marginTop: SPACING.lg},
});
