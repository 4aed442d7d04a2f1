import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../context/look';
import { Button } from './Button';
import { EmptyPage } from './EmptyState';

// Shown in place of the whole app when it cannot go on.
export function FatalError({ reason, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyPage
        icon="alert-circle-outline"
        title={t(`fatal.${reason}.title`)}
        text={t(`fatal.${reason}.text`)}
      >
        <Button title={t(reason === 'takenOver' ? 'fatal.useHere' : 'common.retry')} onPress={onRetry} />
      </EmptyPage>
    </View>
  );
}

export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <FatalError reason="crash" onRetry={this.props.onRetry} />
    ) : (
      this.props.children
    );
  }
}
