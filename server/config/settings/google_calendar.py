"""Google Calendar adapter settings."""
