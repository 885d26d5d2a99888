import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {getPluralName} from '../../../stores/world/built_in_types';
import {Chip} from '../../controls/chip';
import {useSheets} from '../../sheets/sheet_context';
import {useStore} from '../../store_context';
import {ChipBar} from '../chip_bar';
import {listTypeOptions} from '../use_create_entity';

/** The chips above the map: its `filters`, as filterGraph takes them, and "Arrange again". */
export const MapFilters = observer(function MapFilters({filters, onChange}) {
  const {t} = useTranslation();
  const {world} = useStore().project;
  const sheets = useSheets();
  const types = world.groups.map(({type}) => type);
  const typeNames = types
    .filter(({id}) => filters.typeIds.includes(id))
    .map(getPluralName);
  const typeLabel =
    typeNames.length === 1
      ? typeNames[0]
      : t('world.map.typeCount', {count: typeNames.length});
  const center = world.getEntity(filters.centerId);

  async function chooseTypes() {
    const typeIds = await sheets.pickOptions({
      title: t('world.map.filterTypes'),
      options: listTypeOptions(types),
      selectedValues: filters.typeIds,
    });
    if (typeIds) {
      onChange({typeIds});
    }
  }

  async function arrangeAgain() {
    const isConfirmed = await sheets.confirm({
      title: t('world.map.arrangeTitle'),
      message: t('world.map.arrangeMessage'),
      confirmLabel: t('world.map.arrange'),
    });
    if (isConfirmed) {
      world.map.reset();
    }
  }

  return (
    <ChipBar style={styles.bar}>
      {center && (
        <Chip
          tone="accent"
          label={t('world.map.around', {name: center.name})}
          accessibilityLabel={t('world.map.showEveryone')}
          trailingIcon={X}
          onPress={() => onChange({centerId: null})}
        />
      )}
      <Chip
        tone={typeNames.length > 0 ? 'accent' : 'neutral'}
        label={typeLabel}
        accessibilityLabel={t('world.map.filterTypesLabel', {label: typeLabel})}
        trailingIcon={ChevronDown}
        onPress={chooseTypes}
      />
      {!center && (
        <Chip
          label={t('world.map.connectedOnly')}
          isSelected={filters.isConnectedOnly}
          onPress={() => onChange({isConnectedOnly: !filters.isConnectedOnly})}
        />
      )}
      <Chip
        icon={RefreshCw}
        label={t('world.map.arrange')}
        onPress={arrangeAgain}
      />
    </ChipBar>
  );
});

const styles = StyleSheet.create({bar: {marginHorizontal: 0}});
