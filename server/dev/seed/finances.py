def seed_finances() -> None:
    """Create the active account's sample finances."""
