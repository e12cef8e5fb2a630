"""Hosted plan requests: idempotency, limits and budgets."""
