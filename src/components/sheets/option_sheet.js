import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme';
import {AppText} from '../app_text';
import {Row} from '../cells/row';
import {SectionLabel} from '../cells/section_label';
import {Button} from '../controls/button';
import {SearchField} from '../forms/search_field';
import {Icon} from '../icon';
import {useRunAction} from '../use_run_action';
import {Sheet, SheetButtons} from './sheet';
import {SheetScrollView} from './sheet_scroll_view';
import {useSelectedRowScroll} from './use_selected_row_scroll';

const MAX_SHORT_LIST_LENGTH = 12;
const LONG_LIST_HEIGHT = 520;
const DRAW_DISTANCE = 150;
const CONTEXT_ROW_COUNT = 2;

function filterOptions(options, query) {
  const terms = query.toLowerCase().split(/\s+/);
  return options.filter(({label, detail = '', section = ''}) => {
    const text = `${label} ${detail} ${section}`.toLowerCase();
    return terms.every(term => text.includes(term));
  });
}

// Opens a long list a little above its first selected option.
function getInitialIndex(options, values) {
  const index = options.findIndex(option => values.includes(option.value));
  return index > CONTEXT_ROW_COUNT ? index - CONTEXT_ROW_COUNT : undefined;
}

function SelectionMark({isMultiple, isSelected}) {
  if (isSelected) {
    return <Icon icon={isMultiple ? CircleCheck : Check} color="accent" />;
  }
  return isMultiple && <Icon icon={Circle} color="textSecondary" />;
}

function OptionRow({
  option,
  previousOption,
  isMultiple,
  isSelected,
  onPress,
  viewProps,
}) {
  const startsSection =
    Boolean(option.section) && option.section !== previousOption?.section;
  return (
    <View {...viewProps}>
      {startsSection && (
        <SectionLabel title={option.section} style={styles.section} />
      )}
      <Row
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        accessibilityLabel={
          option.detail ? `${option.label}, ${option.detail}` : option.label
        }
        title={option.label}
        subtitle={option.detail}
        icon={option.icon}
        iconColor="textSecondary"
        leading={option.leading}
        color={isSelected ? 'accent' : 'text'}
        trailing={
          <SelectionMark isMultiple={isMultiple} isSelected={isSelected} />
        }
        onPress={onPress}
      />
    </View>
  );
}

/** The sheet of `sheets.pickOption` and `sheets.pickOptions`. */
export function OptionSheet({
  title,
  subtitle,
  options,
  initialValues,
  isMultiple = false,
  emptyMessage,
  action,
  close,
}) {
  const {t} = useTranslation();
  const runAction = useRunAction();
  const [values, setValues] = useState(initialValues);
  const [query, setQuery] = useState('');
  const isLong = options.length > MAX_SHORT_LIST_LENGTH;
  const visibleOptions = query ? filterOptions(options, query) : options;
  const firstSelectedOption = options.find(({value}) =>
    initialValues.includes(value),
  );
  const {scrollViewRef, selectedRowProps} = useSelectedRowScroll();

  function toggleValue(value) {
    setValues(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  }

  function renderOption({item, index}) {
    return (
      <OptionRow
        key={isLong ? undefined : index}
        option={item}
        viewProps={!isLong && item === firstSelectedOption && selectedRowProps}
        previousOption={visibleOptions[index - 1]}
        isMultiple={isMultiple}
        isSelected={values.includes(item.value)}
        onPress={() => (isMultiple ? toggleValue : close)(item.value)}
      />
    );
  }

  function handleAction() {
    close();
    runAction(action.onPress);
  }

  const footer = (isMultiple || action) && (
    <SheetButtons>
      {action && (
        <Button variant="secondary" {...action} onPress={handleAction} />
      )}
      {isMultiple && (
        <Button label={t('common.done')} onPress={() => close(values)} />
      )}
    </SheetButtons>
  );
  const emptyText = (
    <AppText color="textSecondary" style={styles.empty}>
      {isLong ? t('common.noMatches') : (emptyMessage ?? t('common.noOptions'))}
    </AppText>
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={footer}
      scrollViewRef={scrollViewRef}
      isFlush
      isScrollable={!isLong}>
      {isLong ? (
        <View style={styles.longList}>
          <SearchField
            placeholder={t('common.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <FlashList
            key={query}
            data={visibleOptions}
            extraData={values}
            initialScrollIndex={
              query === '' ? getInitialIndex(options, initialValues) : undefined
            }
            drawDistance={DRAW_DISTANCE}
            renderItem={renderOption}
            renderScrollComponent={SheetScrollView}
            ListEmptyComponent={emptyText}
          />
        </View>
      ) : (
        options.map((item, index) => renderOption({item, index}))
      )}
      {options.length === 0 && emptyText}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  longList: {height: LONG_LIST_HEIGHT, flexShrink: 1},
  search: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs},
  section: {paddingHorizontal: SPACING.md},
  empty: {padding: SPACING.xl, textAlign: 'center'},
});
