from unittest.mock import patch


def fail_mail(error):
    """Return a context manager in which the mail server raises `error`."""
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)
