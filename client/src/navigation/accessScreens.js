// The screens before sign-in. Those that a link leads to also work while signed in.

import { msg } from "handover-rules/language";
import ForgotPasswordScreen from "../components/access/ForgotPasswordScreen";
import InviteScreen from "../components/access/InviteScreen";
import ResetPasswordScreen from "../components/access/ResetPasswordScreen";
import SignInScreen from "../components/access/SignInScreen";

export const ACCESS_SCREENS = {
  SignIn: { component: SignInScreen, title: msg("Sign in"), path: "sign-in" },
  ForgotPassword: {
    component: ForgotPasswordScreen,
    title: msg("Reset your password"),
    path: "forgot-password",
    fromLink: true,
  },
  Invite: {
    component: InviteScreen,
    title: msg("Your invite"),
    path: "invite/:code?",
    fromLink: true,
  },
  ResetPassword: {
    component: ResetPasswordScreen,
    title: msg("Choose a new password"),
    path: "reset/:code",
    fromLink: true,
  },
};
