import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../theme';
import {Row} from '../../cells/row';
import {joinDetails} from '../../formatting';
import {navigateTo} from '../../navigation';
import {MatchExcerpt} from '../../text/match_excerpt';

/**
 * One item of `mentions.listAppearances`, which opens the editor at its first
 * mention. `location` says where the scene is.
 */
export const AppearanceRow = observer(function AppearanceRow({
  appearance,
  location,
}) {
  const {t} = useTranslation();
  const {scene, isPov, mention, text} = appearance;
  const selection = mention && {start: mention.start, end: mention.end};
  return (
    <Row
      title={scene.title}
      subtitle={joinDetails(
        location,
        isPov && t('world.appearances.pointOfView'),
        mention?.count > 1 &&
          t('world.appearances.mentions', {count: mention.count}),
      )}
      onPress={() => navigateTo('Editor', {sceneId: scene.id, selection})}>
      {selection && (
        <View style={styles.excerpt}>
          <MatchExcerpt text={text} match={selection} />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({excerpt: {marginTop: SPACING.xs}});
