import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';

import {i18n} from '../../locales';
import {SPACING} from '../../theme';
import {Button} from '../controls/button';
import {useRunAction} from '../use_run_action';
import {ChapterSegment} from './chapter_segment';
import {useCreateFlows} from './use_create_flows';

const LABEL_KEYS = {
  act: 'create.addAct',
  chapter: 'create.addChapter',
  scene: 'create.addScene',
};

/** The button that appends a node of `kind` to `parent`. */
export const AddRow = observer(function AddRow({kind, parent}) {
  const runAction = useRunAction();
  const {createAct, createChapter, createScene} = useCreateFlows();
  const create = {
    act: () => createAct(parent),
    chapter: () => createChapter(parent),
    scene: () => createScene({chapter: parent}),
  }[kind];
  const label = i18n.t(LABEL_KEYS[kind]);
  const button = (
    <Button
      variant="plain"
      isCompact
      icon={Plus}
      label={label}
      accessibilityLabel={i18n.t('manuscript.addTo', {
        label,
        name: parent.title,
      })}
      onPress={() => runAction(create)}
      style={[styles.button, styles[kind]]}
    />
  );
  return kind === 'scene' ? (
    <ChapterSegment chapter={parent} isLast>
      {button}
    </ChapterSegment>
  ) : (
    button
  );
});

const styles = StyleSheet.create({
  button: {justifyContent: 'flex-start', paddingHorizontal: SPACING.lg},
  chapter: {marginTop: -SPACING.xs},
});
