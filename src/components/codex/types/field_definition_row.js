import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';

import {Row} from '../../cells/row';
import {joinDetails} from '../../formatting';
import {DragHandle} from '../../reorder/drag_handle';
import {useSheets} from '../../sheets/sheet_context';
import {FieldSheet, useApplyField} from './field_sheet';

const KIND_ICONS = {
  text: Type,
  number: Hash,
  date: Calendar,
  choice: List,
  entityRef: Link,
};

/** The row at `rowIndex` of a type's reorderable fields. */
export function FieldDefinitionRow({typeId, field, rowIndex}) {
  const {t} = useTranslation();
  const sheets = useSheets();
  const applyField = useApplyField();
  const edit = () => sheets.open(FieldSheet, {typeId, field});

  function showMenu(moveActions) {
    sheets.showMenu({
      title: field.label,
      actions: [
        {label: t('world.fields.edit'), icon: Pencil, onPress: edit},
        ...moveActions,
        {
          label: t('world.fields.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => applyField(typeId, field, null),
        },
      ],
    });
  }

  return (
    <Row
      icon={KIND_ICONS[field.kind]}
      iconColor="textSecondary"
      title={field.label}
      subtitle={joinDetails(
        t(`world.fields.kinds.${field.kind}`),
        field.options.join(', '),
      )}
      accessory={
        <DragHandle
          rowIndex={rowIndex}
          label={field.label}
          onPress={showMenu}
        />
      }
      onPress={edit}
    />
  );
}
