import type { SystemCallHook } from './fake-expo-file-system';

/** A failure affects one system call. A crash also blocks every later one, so that no clean-up runs. */
export const FAULT_KINDS = ['failure', 'crash'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface FaultInjector {
  beforeSystemCall: SystemCallHook;
  /** Starts counting system calls. Earlier calls, such as those of a test's setup, succeed. */
  enable(): void;
}

/** Runs `scenario` with a fault at its first system call, then its second, and so on, and finally with none. */
export async function injectFaultAtEachStep(
  kind: FaultKind,
  scenario: (injector: FaultInjector) => Promise<void>,
): Promise<void> {
  for (let faultIndex = 0; ; faultIndex++) {
    const systemCalls: string[] = [];
    let isEnabled = false;
    const injector: FaultInjector = {
      enable() {
        isEnabled = true;
      },
      beforeSystemCall(description) {
        if (!isEnabled) return;
        const callIndex = systemCalls.length;
        systemCalls.push(description);
        if (callIndex === faultIndex || (kind === 'crash' && callIndex > faultIndex))
          throw new Error('EIO: injected fault');
      },
    };
    await scenario(injector).catch((cause: unknown) => {
      throw new Error(`Scenario failed with a ${kind} at call ${faultIndex} (${systemCalls[faultIndex]}).`, {
        cause,
      });
    });
    if (systemCalls.length === 0) throw new Error('The scenario made no system call after enable().');
    if (faultIndex >= systemCalls.length) return;
  }
}
