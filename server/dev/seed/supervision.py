def seed_supervision() -> None:
    """Create the active account's sample supervision."""
