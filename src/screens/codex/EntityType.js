import CircleOff from 'lucide-react-native/icons/circle-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  CardSegment,
  EmptyState,
  Header,
  Icon,
  IconButton,
  navigateTo,
  ProjectGate,
  ReorderableList,
  Row,
  Screen,
  SectionLabel,
  useSheets,
  useStore,
} from '../../components';
import {getTypeIcon} from '../../components/codex/type_icons';
import {FieldDefinitionRow} from '../../components/codex/types/field_definition_row';
import {FieldSheet} from '../../components/codex/types/field_sheet';
import {IconSheet} from '../../components/codex/types/icon_sheet';

function TypeDetails({type}) {
  const {t} = useTranslation();
  const {types} = useStore().project.world;
  const sheets = useSheets();

  function rename() {
    sheets.prompt({
      title: t('world.types.rename'),
      initialValue: type.name,
      onSubmit: name => types.rename(type.id, name),
    });
  }

  async function chooseIcon() {
    const icon = await sheets.open(IconSheet, {type});
    if (icon) {
      types.setIcon(type.id, icon);
    }
  }

  return (
    <View>
      <Card>
        <Row
          title={t('common.name')}
          value={type.name}
          hasChevron
          onPress={rename}
        />
        <Row
          title={t('world.types.icon')}
          trailing={<Icon icon={getTypeIcon(type)} color="accent" />}
          hasChevron
          onPress={chooseIcon}
        />
      </Card>
      <SectionLabel title={t('world.types.fields')} />
    </View>
  );
}

const TypeEditor = observer(function TypeEditor({type, navigation}) {
  const {t} = useTranslation();
  const {types} = useStore().project.world;
  const sheets = useSheets();
  const count = types.listEntities(type.id).length;

  async function remove() {
    const isConfirmed = await sheets.confirm({
      title: t('world.types.deleteTitle', {name: type.name}),
      message: t('world.types.deleteMessage', {count}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      types.remove(type.id);
    }
  }

  const header = (
    <Header title={type.name} subtitle={t('world.types.entries', {count})}>
      {!type.builtIn && (
        <IconButton
          icon={Trash}
          label={t('world.types.delete')}
          onPress={remove}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <ReorderableList
        data={type.fields}
        keyExtractor={field => field.key}
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0}>
            <FieldDefinitionRow
              typeId={type.id}
              field={item}
              rowIndex={index}
            />
          </CardSegment>
        )}
        onDrop={({key}, {index}) => types.moveField(type.id, key, index)}
        ListHeaderComponent={<TypeDetails type={type} />}
        ListFooterComponent={
          <CardSegment isFirst={type.fields.length === 0} isLast>
            <Row
              icon={Plus}
              color="accent"
              title={t('world.fields.add')}
              titleVariant="bodyMedium"
              onPress={() => sheets.open(FieldSheet, {typeId: type.id})}
            />
          </CardSegment>
        }
      />
    </Screen>
  );
});

/** The name, icon and fields of the type `typeId`. Every edit applies at once. */
export const EntityType = observer(function EntityType({route, navigation}) {
  const {t} = useTranslation();
  const type = useStore().project?.world.types.get(route.params.typeId);
  return (
    <ProjectGate title={t('world.types.title')} needsRecords>
      {type ? (
        <TypeEditor type={type} navigation={navigation} />
      ) : (
        <Screen header={<Header />}>
          <EmptyState
            icon={CircleOff}
            title={t('world.types.missingTitle')}
            message={t('world.types.missingMessage')}
            action={{
              label: t('world.types.showCodex'),
              onPress: () => navigateTo('Codex'),
            }}
          />
        </Screen>
      )}
    </ProjectGate>
  );
});
