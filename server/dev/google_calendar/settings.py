"""Hands the stand-in to the dev server."""
