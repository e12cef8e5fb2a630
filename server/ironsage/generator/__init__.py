"""Plan generation by a model provider."""
