import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../cells/card';
import {Row} from '../cells/row';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 20;

/** A Card of `items` that starts with a few rows and shows more on request. */
export function CappedCard({items, renderItem}) {
  const {t} = useTranslation();
  const [maxCount, setMaxCount] = useState(INITIAL_ROW_COUNT);
  // A link to one more row would take as much space as that row.
  const shownCount = items.length > maxCount + 1 ? maxCount : items.length;
  const nextCount = Math.min(PAGE_ROW_COUNT, items.length - shownCount);
  return (
    <Card>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 && (
        <Row
          title={t('world.showMore', {count: nextCount})}
          titleVariant="bodyMedium"
          color="accent"
          onPress={() => setMaxCount(maxCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
