// The screens before sign-in. Those that a link opens also work while signed in.

import SignInScreen from "../components/access/SignInScreen";

export const ACCESS_SCREENS = {
  SignIn: { component: SignInScreen, title: "Sign in", path: "sign-in" },
};
