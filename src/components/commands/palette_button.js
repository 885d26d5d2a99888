import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../controls/icon_button';
import {useStore} from '../store_context';

/** The header button that opens the command palette. Props go to IconButton. */
export function PaletteButton(props) {
  const {t} = useTranslation();
  const {commands} = useStore();
  return (
    <IconButton
      icon={Search}
      label={t('commands.titles.openPalette')}
      onPress={() => commands.setPaletteOpen(true)}
      {...props}
    />
  );
}
