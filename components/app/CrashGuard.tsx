import { Component, type ReactNode } from "react";

import { errorLog } from "@/store/errors";

import { ErrorPage } from "./ErrorPage";

interface CrashGuardProps {
  /** `restarted` lets the app start from Today instead of from the link that crashed it. */
  children(restarted: boolean): ReactNode;
}

interface CrashGuardState {
  crashed: boolean;
  error?: unknown;
  restarted: boolean;
}

export class CrashGuard extends Component<CrashGuardProps, CrashGuardState> {
  state: CrashGuardState = { crashed: false, restarted: false };

  static getDerivedStateFromError(error: unknown): Partial<CrashGuardState> {
    return { crashed: true, error };
  }

  componentDidCatch(error: unknown): void {
    void errorLog.record("draw", error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.restarted);
    return (
      <ErrorPage
        title="Something went wrong"
        error={this.state.error}
        reassurance="Everything that you saved is safe."
        action={{
          label: "Go to Today",
          onPress: () => this.setState({ crashed: false, restarted: true }),
        }}
      />
    );
  }
}
