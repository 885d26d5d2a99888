import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react';
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';

import {createThemedStyles, SPACING} from '../../theme';
import {StoreContext, useStore} from '../store_context';
import {EmptyState} from './empty_state';
import {LoadingState} from './progress';
import {SaveFailureBanner} from './save_failure_banner';

const CrashReport = observer(function CrashReport({isFlushed, onRestart}) {
  const {t} = useTranslation();
  const store = useStore();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.container}>
      <SaveFailureBanner style={styles.banner} />
      {isFlushed ? (
        <EmptyState
          icon={CircleAlert}
          title={t('crash.title')}
          message={t(store.saveErrorCode ? 'crash.unsaved' : 'crash.saved')}
          action={{label: t('crash.action'), onPress: onRestart}}
        />
      ) : (
        <LoadingState label={t('crash.saving')} />
      )}
    </SafeAreaView>
  );
});

/**
 * Catches a render error, saves pending text, and only then offers to remount
 * `children`. The store lives outside it, so unsaved text survives.
 */
export class ErrorBoundary extends Component {
  static contextType = StoreContext;

  static getDerivedStateFromError() {
    return {hasError: true, isFlushed: false};
  }

  state = {hasError: false, isFlushed: false};

  componentDidCatch() {
    this.context.flush().finally(() => this.setState({isFlushed: true}));
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CrashReport
        isFlushed={this.state.isFlushed}
        onRestart={() => this.setState({hasError: false})}
      />
    );
  }
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1, backgroundColor: colors.background},
  banner: {margin: SPACING.screen},
}));
