"""The training context that the app sends and the draft that it receives."""
