import Plus from 'lucide-react-native/icons/plus';

import {SectionLabel} from '../../cells/section_label';
import {IconButton} from '../../controls/icon_button';

/** A SectionLabel that ends in a plus button named `addLabel`. */
export function SectionHeading({title, addLabel, isDisabled, onAdd}) {
  return (
    <SectionLabel
      title={title}
      action={
        <IconButton
          icon={Plus}
          size={20}
          color="accent"
          label={addLabel}
          isDisabled={isDisabled}
          onPress={onAdd}
        />
      }
    />
  );
}
