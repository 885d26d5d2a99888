import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStore} from '../store_context';
import {SheetStackContext} from './sheet_context';
import {SheetFrame} from './sheet_frame';
import {SheetStack} from './sheet_stack';

/** Draws the open sheets above `children`, which they hide from accessibility. */
export const SheetHost = observer(function SheetHost({children}) {
  const {services, notices} = useStore();
  // The keyboard and earlier notices would cover a new sheet.
  const [sheets] = useState(
    () =>
      new SheetStack(() => {
        services.softKeyboard.dismiss();
        notices.dismissInfo();
      }),
  );
  return (
    <SheetStackContext value={sheets}>
      <View style={styles.fill}>
        <View
          aria-hidden={sheets.isOpen}
          collapsable={false}
          style={styles.fill}>
          {children}
        </View>
        {sheets.entries.map(entry => (
          <SheetFrame
            key={entry.id}
            entry={entry}
            isTopmost={entry === sheets.topEntry}
          />
        ))}
      </View>
    </SheetStackContext>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
});
