import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '../screens/ErrorScreen';

function RenderErrorScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <ErrorScreen
      icon="alert-circle-outline"
      title={t('errors.renderTitle')}
      message={t('errors.renderMessage')}
      actionLabel={t('common.tryAgain')}
      actionVariant="accent"
      onAction={onRetry}
    />
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
