import { Component, type ComponentType, type ReactNode } from 'react';

export interface CrashProps {
  cause: string;
  /** Mounts the children afresh. They read what is saved, so nothing is lost. */
  onRetry: () => void;
}

interface CrashBoundaryProps {
  Fallback: ComponentType<CrashProps>;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { cause: string | null }> {
  override state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError(error: unknown) {
    return { cause: String(error) };
  }

  override render() {
    const { Fallback, children } = this.props;
    const { cause } = this.state;
    if (cause === null) return children;
    return <Fallback cause={cause} onRetry={() => this.setState({ cause: null })} />;
  }
}
