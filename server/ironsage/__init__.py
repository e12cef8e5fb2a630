"""The Ironsage server: hosted plans and the Pro entitlement."""
