import {Sheet} from '../sheets/sheet';
import {SwatchPicker} from './swatch_picker';

/** A sheet for `sheets.open` that resolves with the chosen hex colour. */
export function SwatchSheet({title, subtitle, value, close}) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <SwatchPicker value={value} onChange={close} />
    </Sheet>
  );
}
