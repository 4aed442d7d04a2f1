import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../../context/look';
import { Button } from './Button';
import { EmptyPage } from './EmptyState';

// Shown in place of the whole app when it cannot go on.
export function Halt({ reason, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <EmptyPage
        icon="alert-circle-outline"
        title={t(`halt.${reason}.title`)}
        text={t(`halt.${reason}.text`)}
      >
        <Button title={t(reason === 'takenOver' ? 'halt.useHere' : 'common.retry')} onPress={onRetry} />
      </EmptyPage>
    </View>
  );
}

export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? <Halt reason="crash" onRetry={this.props.onRetry} /> : this.props.children;
  }
}
