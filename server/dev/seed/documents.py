def seed_documents() -> None:
    """Create the active account's sample documents."""
