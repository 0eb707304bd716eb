import { Component } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Catches a rendering error and offers to mount its children again. The stores keep their data. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        actionLabel={t('errors.crash.restart')}
        onAction={onRestart}
      />
    </Screen>
  );
}
