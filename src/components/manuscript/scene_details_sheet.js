import {observer} from 'mobx-react';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {addTags, listTagsByFrequency, parseTags} from '../../domain/tags';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {formatCount, joinDetails} from '../formatting';
import {FormField} from '../forms/form_field';
import {validateName} from '../forms/validation';
import {ScenePlanRows} from '../plan/scene_plan_rows';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {SceneWarningBadge} from '../warnings/warning_badges';
import {formatSceneLocation} from './node_labels';
import {PovField} from './pov_field';
import {TagField} from './tag_field';

const SceneDetailsForm = observer(function SceneDetailsForm({scene, close}) {
  const {t} = useTranslation();
  const {manuscript} = useStore().project;
  const runAction = useRunAction();
  const [title, setTitle] = useState(scene.title);
  const [tagText, setTagText] = useState('');
  const titleInputRef = useRef(null);
  const tagInputRef = useRef(null);
  const knownTags = useMemo(
    () => listTagsByFrequency(manuscript.scenes),
    [manuscript],
  );
  const titleError = validateName(title);
  const tagError = parseTags(tagText).map(validateName).find(Boolean);

  const updateScene = patch =>
    runAction(() => manuscript.updateScene(scene.id, patch));

  function submitTags(text) {
    const newTags = parseTags(text);
    if (newTags.length > 0 && !tagError) {
      updateScene({tags: addTags(scene.tags, newTags, knownTags)});
      setTagText('');
    }
  }

  function submit() {
    if (titleError || tagError) {
      (titleError ? titleInputRef : tagInputRef).current.focus();
      return;
    }
    submitTags(tagText);
    if (title !== scene.title) {
      manuscript.renameNode(scene.id, title);
    }
    close();
  }

  return (
    <Sheet
      title={t('sceneDetails.title')}
      subtitle={joinDetails(
        formatSceneLocation(scene),
        formatCount('words', scene.wordCount),
      )}
      headerAction={<SceneWarningBadge scene={scene} />}
      isDirty={title !== scene.title || tagText.trim() !== ''}
      footer={
        <Button label={t('common.done')} onPress={() => runAction(submit)} />
      }>
      <FormField
        ref={titleInputRef}
        label={t('common.title')}
        value={title}
        error={titleError}
        onChangeText={setTitle}
      />
      <PovField
        value={scene.povEntityId}
        onChange={povEntityId => updateScene({povEntityId})}
      />
      <ScenePlanRows scene={scene} />
      <TagField
        ref={tagInputRef}
        tags={scene.tags}
        knownTags={knownTags}
        text={tagText}
        error={tagError}
        onChangeText={setTagText}
        onAdd={submitTags}
        onRemove={tag =>
          updateScene({tags: scene.tags.filter(other => other !== tag)})
        }
      />
    </Sheet>
  );
});

/** Edits a scene's details. Choices apply at once, and typed text on Done. */
export const SceneDetailsSheet = observer(function SceneDetailsSheet({
  sceneId,
  close,
}) {
  const {t} = useTranslation();
  const scene = useStore().project?.manuscript.getScene(sceneId);
  if (!scene) {
    return (
      <Sheet title={t('sceneDetails.title')}>
        <AppText color="textSecondary">
          {t('sceneDetails.missingScene')}
        </AppText>
      </Sheet>
    );
  }
  return <SceneDetailsForm scene={scene} close={close} />;
});
