import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme';
import {Row} from '../cells/row';
import {Button} from '../controls/button';

/** The empty state of a card: a quiet `message` and a link to the next step. */
export function ActionRow({message, ...buttonProps}) {
  return (
    <Row
      title={message}
      titleLineCount={0}
      color="textSecondary"
      accessory={
        <Button
          variant="plain"
          isCompact
          style={styles.button}
          {...buttonProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '50%', marginHorizontal: SPACING.md},
});
