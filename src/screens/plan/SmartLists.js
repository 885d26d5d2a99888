import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  EmptyScreen,
  EmptyState,
  Header,
  IconButton,
  LargeTitle,
  navigateTo,
  ProjectGate,
  Screen,
  ScreenList,
  useStore,
} from '../../components';
import {SmartListRow} from '../../components/smart_lists/smart_list_row';
import {SPACING} from '../../theme';

const getId = list => list.id;
const openBuilder = () => navigateTo('SmartList');

const SavedLists = observer(function SavedLists({title}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const lists = project.plan.smartLists.values;
  const header = (
    <Header>
      <IconButton
        icon={Plus}
        color="accent"
        label={t('smartLists.add')}
        onPress={openBuilder}
      />
    </Header>
  );

  if (lists.length === 0) {
    return (
      <EmptyScreen title={title} header={header}>
        <EmptyState
          icon={ListFilter}
          title={t('smartLists.emptyTitle')}
          message={t('smartLists.emptyMessage')}
          action={{label: t('smartLists.new'), onPress: openBuilder}}
        />
      </EmptyScreen>
    );
  }
  return (
    <Screen header={header}>
      <ScreenList
        data={lists}
        keyExtractor={getId}
        ListHeaderComponent={
          <View style={styles.title}>
            <LargeTitle title={title} subtitle={project.name} />
          </View>
        }
        renderItem={({item, index}) => (
          <SmartListRow
            list={item}
            isFirst={index === 0}
            isLast={index === lists.length - 1}
          />
        )}
      />
    </Screen>
  );
});

/** The project's saved scene queries. */
export function SmartLists() {
  const {t} = useTranslation();
  const title = t('smartLists.title');
  return (
    <ProjectGate title={title} needsRecords>
      <SavedLists title={title} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  title: {paddingBottom: SPACING.md},
});
