/** `email` carries the address that was already typed. */
export type AccountRouteParams = {
  Welcome: undefined;
  CreateAccount: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
};
