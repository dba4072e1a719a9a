/** Returns fakes whose operations succeed. Tests change the session with `session.setState`. */
export function createAccountsFakes() {
  return {
    session: {
      ensureStarted: async () => {},
      signInWithPassword: jest.fn(async () => {}),
      signInWithToken: jest.fn(async () => {}),
      signOut: jest.fn(async () => {}),
    },
    account: {
      requestLoginCode: jest.fn(async () => ({ resendAfterMs: 60_000 })),
      verifyLoginCode: jest.fn(async () => ({ customToken: 'token', hasPassword: true })),
      changePassword: jest.fn(async () => {}),
    },
    diagnostics: { sendDiagnostics: jest.fn(async () => {}) },
  };
}
