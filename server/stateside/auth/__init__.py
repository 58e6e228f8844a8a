"""Sign-up, sign-in, tokens and password reset."""
