def seed_recordings() -> None:
    """Create the active account's sample recordings."""
