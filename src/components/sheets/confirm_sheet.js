import {useTranslation} from 'react-i18next';

import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Sheet, SheetButtons} from './sheet';

/** The sheet of `sheets.confirm`. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  close,
}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      footer={
        <SheetButtons>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => close(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
        </SheetButtons>
      }>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
    </Sheet>
  );
}
