import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { report } from '../services/diagnostics';
import * as text from '../text';
import { Button } from './Button';
import { Empty } from './Empty';
import { screenStyles } from './Screen';

interface Props {
  /** `recovered` is true after a crash, when the app should start again from Home. */
  children: (recovered: boolean) => ReactNode;
}

export class ErrorBoundary extends Component<Props, { crashed: boolean; recovered: boolean }> {
  state = { crashed: false, recovered: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  componentDidCatch(error: unknown): void {
    report('screen', error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.recovered);
    return (
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Empty decor="barrier" title={text.trouble.crashTitle} body={text.trouble.crashBody}>
          <Button label={text.trouble.crashAction} onPress={() => this.setState({ crashed: false, recovered: true })} />
        </Empty>
      </ScrollView>
    );
  }
}
