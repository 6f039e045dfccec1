import { Component, type ReactNode } from "react";

import { ErrorPage } from "./ErrorPage";

interface CrashGuardProps {
  /** `restarted` lets the app start from Today instead of from the link that crashed it. */
  children(restarted: boolean): ReactNode;
}

interface CrashGuardState {
  crashed: boolean;
  restarted: boolean;
}

export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state = { crashed: false, restarted: false };

  static getDerivedStateFromError(): Partial<CrashGuardState> {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.restarted);
    return (
      <ErrorPage
        title="Something went wrong"
        sentence="Everything that you saved is safe."
        action={{
          label: "Go to Today",
          onPress: () => this.setState({ crashed: false, restarted: true }),
        }}
      />
    );
  }
}
