"""App installs, identified by a bearer token in place of an account."""
