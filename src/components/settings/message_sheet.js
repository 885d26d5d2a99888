import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useRunAction} from '../use_run_action';

/** A sheet of `paragraphs`. Its button is `action` (`{label, onPress}`), or else Done. */
export function MessageSheet({title, subtitle, paragraphs, action, close}) {
  const {t} = useTranslation();
  const runAction = useRunAction();

  function handlePress() {
    close();
    runAction(() => action?.onPress());
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button
          variant={action ? 'primary' : 'secondary'}
          label={action?.label ?? t('common.done')}
          onPress={handlePress}
        />
      }>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} selectable color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}
