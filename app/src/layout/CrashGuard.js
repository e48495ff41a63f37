import { Component } from 'react';
import { queryClient } from '../api/query-client';
import { Empty } from '../components/kit';

/** On a phone, an error while drawing would otherwise close the app without a word. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch() {
    // Saved data may be the cause, and would be again at every start.
    queryClient.clear();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Empty
        icon="alert-circle-outline"
        title="That screen could not be shown"
        message="If you were placing an order, look in Orders before you place it again."
        action={{ label: 'Start again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
