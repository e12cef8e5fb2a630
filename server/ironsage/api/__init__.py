"""HTTP conventions shared by every route: JSON models, validation and errors."""
