import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {Card} from '../cells/card';
import {Row} from '../cells/row';
import {SectionLabel} from '../cells/section_label';
import {Chip, ChipGroup} from '../controls/chip';
import {useSheets} from '../sheets/sheet_context';
import {useStore} from '../store_context';
import {
  formatFilterValues,
  formatWordRange,
  getValueLabel,
  listFilterOptions,
} from './filter_options';
import {WordRangeSheet} from './word_range_sheet';

const MAX_CHIP_COUNT = 8;

function FilterChips({title, options, values, onChange}) {
  const toggleValue = value =>
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  return (
    <>
      <SectionLabel title={title} style={styles.chipsLabel} />
      <ChipGroup>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

/** The seven filters of a smart list. `onChange` receives the changed ones. */
export const FilterForm = observer(function FilterForm({filters, onChange}) {
  const {t} = useTranslation();
  const {project} = useStore();
  const sheets = useSheets();
  const getTitle = key => t(`smartLists.filters.${key}`);
  const plotlineCount = project.plan.plotlines.values.length;
  const hasPlotlineChips = plotlineCount > 0 && plotlineCount <= MAX_CHIP_COUNT;

  async function chooseValues(key) {
    const values = await sheets.pickOptions({
      title: getTitle(key),
      options: listFilterOptions(project, key, filters[key]),
      selectedValues: filters[key],
      emptyMessage: t(`smartLists.noOptions.${key}`),
    });
    if (values) {
      onChange({[key]: values});
    }
  }

  async function chooseWordRange() {
    const range = await sheets.open(WordRangeSheet, {filters});
    if (range) {
      onChange(range);
    }
  }

  async function chooseComments() {
    const hasComments = await sheets.pickOption({
      title: getTitle('hasComments'),
      subtitle: t('smartLists.comments.hint'),
      selectedValue: filters.hasComments,
      options: [null, true, false].map(value => ({
        value,
        label: t(`smartLists.comments.${value}`),
      })),
    });
    if (hasComments !== undefined) {
      onChange({hasComments});
    }
  }

  const renderChips = key => (
    <FilterChips
      title={getTitle(key)}
      options={listFilterOptions(project, key, filters[key]).map(({value}) => ({
        value,
        label: getValueLabel(project, key, value),
      }))}
      values={filters[key]}
      onChange={values => onChange({[key]: values})}
    />
  );
  const renderRow = (key, value, onPress) => (
    <Row
      title={getTitle(key)}
      value={value}
      accessibilityLabel={`${getTitle(key)}: ${value}`}
      hasChevron
      onPress={onPress}
    />
  );
  const renderValuesRow = (key, unsetLabel = t('smartLists.any')) =>
    renderRow(
      key,
      formatFilterValues(project, key, filters[key]) || unsetLabel,
      () => chooseValues(key),
    );

  return (
    <>
      {renderChips('status')}
      {hasPlotlineChips && renderChips('plotlineIds')}
      <Card style={styles.card}>
        {!hasPlotlineChips && renderValuesRow('plotlineIds')}
        {renderValuesRow('povIds', t('smartLists.anyone'))}
        {renderValuesRow('tags')}
        {renderValuesRow('actIds')}
        {renderRow(
          'words',
          formatWordRange(filters) || t('smartLists.any'),
          chooseWordRange,
        )}
        {renderRow(
          'hasComments',
          t(`smartLists.comments.${filters.hasComments}`),
          chooseComments,
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  chipsLabel: {minHeight: SPACING.xxl},
  card: {marginTop: SPACING.md},
});
