import type { Session } from "../../session/session";

export interface SignInFormProps {
  /** Carried from form to form, so that it is typed once. */
  email: string;
  onEmailChange(email: string): void;
  onSignedIn: Session["signIn"];
}
