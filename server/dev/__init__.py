"""The development server. Production runs without this directory."""
