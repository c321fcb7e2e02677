def seed_assessments() -> None:
    """Create the active account's sample assessments."""
