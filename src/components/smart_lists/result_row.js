import {observer} from 'mobx-react';

import {AppText} from '../app_text';
import {CardSegment} from '../cells/card';
import {Row} from '../cells/row';
import {formatCount, formatNumber} from '../formatting';
import {formatSceneLocation} from '../manuscript/node_labels';
import {navigateTo} from '../navigation';

/** A scene that a smart list found. It opens in the editor. */
export const ResultRow = observer(function ResultRow({scene, isFirst, isLast}) {
  const location = formatSceneLocation(scene);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Row
        title={scene.title}
        subtitle={location}
        accessibilityLabel={`${scene.title}, ${formatCount('words', scene.wordCount)}, ${location}`}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {formatNumber(scene.wordCount)}
          </AppText>
        }
        hasChevron
        onPress={() => navigateTo('Editor', {sceneId: scene.id})}
      />
    </CardSegment>
  );
});
