import { Component } from 'react';
import BlankSlate from '../components/common/BlankSlate';
import Screen from '../components/common/Screen';
import { reportCaught } from '../services/crashReports/reportCrashes';

/** Keeps a fault in one screen from taking the whole app, and its way to unsent work, with it. */
export default class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCaught(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    const action = { title: 'Try again', onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <Screen title="Something went wrong">
        <BlankSlate
          icon="alert-outline"
          title="This screen could not be shown"
          hint="What you saved is safe."
          action={action}
        />
      </Screen>
    );
  }
}
