import ListFilter from 'lucide-react-native/icons/list-filter';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {useStore} from '../store_context';
import {summarizeFilters} from './filter_options';

/** `filters` in one row, which stands for the FilterForm until it is pressed. */
export const FilterSummary = observer(function FilterSummary({
  filters,
  onPress,
}) {
  const {t} = useTranslation();
  const {project} = useStore();
  return (
    <Card style={styles.card}>
      <Row
        icon={ListFilter}
        title={t('smartLists.editFilters')}
        subtitle={summarizeFilters(project, filters)}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginTop: SPACING.sm},
});
