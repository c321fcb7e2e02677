from django.conf import settings


def is_mail_available() -> bool:
    return bool(settings.EMAIL_HOST)
