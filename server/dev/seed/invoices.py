def seed_invoices() -> None:
    """Create the active account's sample invoices."""
