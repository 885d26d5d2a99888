import FilePlus from 'lucide-react-native/icons/file-plus';
import Route from 'lucide-react-native/icons/route';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../feedback/empty_state';
import {useCreateFlows} from '../../manuscript/use_create_flows';
import {useStore} from '../../store_context';
import {useRunAction} from '../../use_run_action';
import {usePlotlineActions} from '../use_plotline_actions';
import {PlotGrid} from './plot_grid';

/** The plot grid of the current book, or what it still needs. */
export const PlotGridView = observer(function PlotGridView() {
  const {t} = useTranslation();
  const {plan, currentBook} = useStore().project;
  const runAction = useRunAction();
  const {createPlotline} = usePlotlineActions();
  const {createScene} = useCreateFlows();
  const plotlines = plan.plotlines.listForBook(currentBook.id);

  if (plotlines.length === 0) {
    return (
      <EmptyState
        icon={Route}
        title={t('plan.grid.noPlotlinesTitle')}
        message={t('plan.grid.noPlotlinesMessage')}
        action={{
          label: t('plan.plotline.new'),
          onPress: () => runAction(() => createPlotline(currentBook.id)),
        }}
      />
    );
  }
  const noScenesState = (
    <EmptyState
      icon={FilePlus}
      title={t('plan.grid.noScenesTitle')}
      message={t('plan.grid.noScenesMessage')}
      action={{label: t('create.scene'), onPress: () => runAction(createScene)}}
    />
  );
  return (
    <PlotGrid
      book={currentBook}
      plotlines={plotlines}
      emptyState={noScenesState}
    />
  );
});
