import { Component } from 'react';
import { reportError } from '../../lib/crash-reports';
import { FailureView } from './failure-view';

/** Keeps a crash inside one screen, so that the rest of the app still works. */
export class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        reportError(error);
    }

    render() {
        if (!this.state.hasFailed) return this.props.children;

        return (
            <FailureView
                cause="unexpected"
                onRetry={() => this.setState({ hasFailed: false })}
                onBack={this.props.onBack}
            />
        );
    }
}
