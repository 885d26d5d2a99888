import Plus from 'lucide-react-native/icons/plus';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipGroup} from '../controls/chip';
import {FieldFrame} from '../forms/field_frame';
import {useStore} from '../store_context';
import {useRunAction} from '../use_run_action';
import {StoryDateField} from './story_date_field';
import {usePlotlineActions} from './use_plotline_actions';

/** The story date and plotlines of `scene`, as form fields that apply at once. */
export const ScenePlanRows = observer(function ScenePlanRows({scene}) {
  const {t} = useTranslation();
  const {plan} = useStore().project;
  const runAction = useRunAction();
  const {createPlotline} = usePlotlineActions();

  async function addToNewPlotline() {
    const plotline = await createPlotline(scene.book.id);
    if (plotline) {
      plan.plotlines.toggleScene(scene.id, plotline.id);
    }
  }

  return (
    <>
      <StoryDateField
        label={t('plan.storyDate')}
        value={scene.storyDate}
        suggestedDate={plan.suggestDate(scene)}
        onChange={date => runAction(() => plan.setStoryDate(scene, date))}
      />
      <FieldFrame label={t('plan.plotlines')}>
        <ChipGroup>
          {plan.plotlines
            .listForBook(scene.book.id)
            .map(({id, name, color}) => (
              <Chip
                key={id}
                label={name}
                dotColor={color}
                isSelected={scene.plotlineIds.includes(id)}
                onPress={() =>
                  runAction(() => plan.plotlines.toggleScene(scene.id, id))
                }
              />
            ))}
          <Chip
            icon={Plus}
            tone="muted"
            label={t('plan.plotline.new')}
            onPress={() => runAction(addToNewPlotline)}
          />
        </ChipGroup>
      </FieldFrame>
    </>
  );
});
