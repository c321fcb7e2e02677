def seed_records() -> None:
    """Create the active account's sample records."""
