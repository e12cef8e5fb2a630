"""Subscriptions and the Pro entitlement that they grant."""
